import { Platform } from 'react-native';
import notifyKit, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';

import { BufferedEmitter } from '@/services/BufferedEmitter';
import type { PermissionStatus } from '@/services/PermissionStatus';
import type {
  ReminderNotification,
  ReminderPermissions,
  ReminderResponse,
  ReminderScheduler,
} from '@/services/ReminderScheduler';

const CHANNEL_ID = 'reminders';
const ACTION_CATEGORY_ID = 'actions';
// The drawable that the library's config plugin generates; see `app.config.ts`.
const SMALL_ICON_NAME = 'notification_icon';

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/** On Android the library parses `title` and `body` as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function toNativeNotification(reminder: ReminderNotification): Notification {
  const { id, title, body, actions, isTimeSensitive } = reminder;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { reminder: JSON.stringify(reminder) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: actions.map((action) => ({
        title: action.label,
        pressAction: { id: action.id, launchActivity: 'default' },
      })),
    },
    ios: {
      sound: 'default',
      interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
      ...(actions.length > 0 && { categoryId: ACTION_CATEGORY_ID }),
    },
  };
}

function toReminders(entries: readonly { notification: Notification }[]): ReminderNotification[] {
  return entries.flatMap(({ notification }) => {
    const json = notification.data?.reminder;
    // Android adds a group summary of its own, which has no data.
    return typeof json === 'string' ? [JSON.parse(json) as ReminderNotification] : [];
  });
}

async function getPermissions(): Promise<ReminderPermissions> {
  const { authorizationStatus, android } = await notifyKit.getNotificationSettings();
  const isChannelBlocked = await notifyKit.isChannelBlocked(CHANNEL_ID);
  return {
    notifications: isChannelBlocked ? 'denied' : PERMISSION_STATUSES[authorizationStatus],
    canScheduleExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function scheduleReminder(reminder: ReminderNotification): Promise<void> {
  // Each of the first two calls does nothing on the other platform, and updates the labels when repeated.
  await notifyKit.createChannel({
    id: CHANNEL_ID,
    name: reminder.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  if (reminder.actions.length > 0) {
    const actions = reminder.actions.map(({ id, label }) => ({ id, title: label, foreground: true }));
    await notifyKit.setNotificationCategories([{ id: ACTION_CATEGORY_ID, actions }]);
  }
  await notifyKit.createTriggerNotification(toNativeNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.firesAt,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
}

export function createNotifyKitScheduler(): ReminderScheduler {
  const responses = new BufferedEmitter<ReminderResponse>();

  function handleEvent({ type, detail }: Event): void {
    const reminderId = detail.notification?.id;
    if (reminderId !== undefined && (type === EventType.PRESS || type === EventType.ACTION_PRESS)) {
      const pressId = detail.pressAction?.id;
      responses.emitEvent({ reminderId, actionId: pressId === 'logDose' || pressId === 'snooze' ? pressId : 'open' });
    }
  }

  // A press that launches or resumes the app arrives as a background event, possibly before React has mounted.
  notifyKit.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    getPermissions,
    scheduleReminder,
    async requestPermission() {
      await notifyKit.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    },
    openExactAlarmSettings: () => notifyKit.openAlarmPermissionSettings(),
    listPendingReminders: async () => toReminders(await notifyKit.getTriggerNotifications()),
    listDisplayedReminders: async () => toReminders(await notifyKit.getDisplayedNotifications()),
    cancelReminder: (reminderId) => notifyKit.cancelNotification(reminderId),
    cancelAllReminders: () => notifyKit.cancelAllNotifications(),
    setResponseListener(listener) {
      const removeListener = responses.setListener(listener);
      // Unlike `onBackgroundEvent`, this loads the native module, which is unavailable while `index.tsx` runs.
      const removeForegroundObserver = notifyKit.onForegroundEvent(handleEvent);
      return () => {
        removeForegroundObserver();
        removeListener();
      };
    },
  };
}
