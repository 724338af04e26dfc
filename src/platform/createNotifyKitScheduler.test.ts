import { Platform } from 'react-native';
import notifyKit, { AlarmType, EventType, TriggerType } from 'react-native-notify-kit';

import { createNotifyKitScheduler } from './createNotifyKitScheduler';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const REMINDER = {
  id: 'a/2027-06-01',
  firesAt: 1_811_833_200_000,
  timeZone: 'Europe/Berlin',
  title: 'Reminder',
  body: 'It’s time.',
  channelName: 'Reminders',
  actions: [{ id: 'logDose', label: 'Done' }],
  isTimeSensitive: true,
};

let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  scheduler = createNotifyKitScheduler();
});

async function scheduleNotification(fields) {
  await scheduler.scheduleReminder({ ...REMINDER, ...fields });
  return notifyKit.createTriggerNotification.mock.lastCall[0];
}

test('a reminder is an exact alarm that also fires while the device is idle', async () => {
  await scheduleNotification();
  expect(notifyKit.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 1_811_833_200_000,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('a reminder uses a channel with the given name and a sound', async () => {
  const { android } = await scheduleNotification();
  expect(notifyKit.createChannel).toHaveBeenCalledWith({
    id: android.channelId,
    name: 'Reminders',
    importance: 4,
    sound: 'default',
  });
});

test('an Android action launches the app', async () => {
  const { android } = await scheduleNotification();
  expect(android.actions).toEqual([{ title: 'Done', pressAction: { id: 'logDose', launchActivity: 'default' } }]);
});

test('an iOS action brings the app to the foreground', async () => {
  const { ios } = await scheduleNotification();
  expect(notifyKit.setNotificationCategories).toHaveBeenCalledWith([
    { id: ios.categoryId, actions: [{ id: 'logDose', title: 'Done', foreground: true }] },
  ]);
});

test('a reminder without actions leaves the iOS category unchanged', async () => {
  await scheduleNotification({ actions: [] });
  expect(notifyKit.setNotificationCategories).not.toHaveBeenCalled();
});

test('markup in a title is displayed as text', async () => {
  const { title } = await scheduleNotification({ title: '<b>Q&A' });
  expect(title).toBe(Platform.select({ android: '&lt;b>Q&amp;A', ios: '<b>Q&A' }));
});

test('a pending reminder reads back as it was scheduled', async () => {
  notifyKit.getTriggerNotifications.mockResolvedValueOnce([{ notification: await scheduleNotification() }]);
  expect(await scheduler.listPendingReminders()).toEqual([REMINDER]);
});

test('a group summary is not listed as a reminder', async () => {
  notifyKit.getDisplayedNotifications.mockResolvedValueOnce([{ notification: { id: '0', data: {} } }]);
  expect(await scheduler.listDisplayedReminders()).toEqual([]);
});

test('a native scheduling error reaches the caller', async () => {
  notifyKit.createTriggerNotification.mockRejectedValueOnce(new Error('injected failure'));
  await expect(scheduler.scheduleReminder(REMINDER)).rejects.toThrow('injected failure');
});

test('cancelAllReminders cancels pending and displayed notifications', async () => {
  await scheduler.cancelAllReminders();
  expect(notifyKit.cancelAllNotifications).toHaveBeenCalledWith();
});

test.each([
  [-1, false, 1, { notifications: 'undetermined', canScheduleExactAlarms: true }],
  [0, false, 1, { notifications: 'denied', canScheduleExactAlarms: true }],
  [1, true, 1, { notifications: 'denied', canScheduleExactAlarms: true }],
  [1, false, 0, { notifications: 'granted', canScheduleExactAlarms: false }],
  [1, false, -1, { notifications: 'granted', canScheduleExactAlarms: true }],
])(
  'authorization %i, blocked channel %s and alarm setting %i give %j',
  async (authorizationStatus, isBlocked, alarm, expectedPermissions) => {
    notifyKit.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus, android: { alarm } });
    notifyKit.isChannelBlocked.mockResolvedValueOnce(isBlocked);
    expect(await scheduler.getPermissions()).toEqual(expectedPermissions);
  },
);

test('a press that launched the app reaches a listener that is set later', async () => {
  const listener = jest.fn();
  const detail = { notification: { id: 'a/2027-06-01' }, pressAction: { id: 'logDose' } };
  await notifyKit.onBackgroundEvent.mock.lastCall[0]({ type: EventType.ACTION_PRESS, detail });

  scheduler.setResponseListener(listener);

  expect(listener.mock.calls).toEqual([[{ reminderId: 'a/2027-06-01', actionId: 'logDose' }]]);
});

test.each([
  ['PRESS', [{ reminderId: 'a/2027-06-01', actionId: 'open' }]],
  ['DELIVERED', []],
  ['DISMISSED', []],
])('a foreground %s event gives the responses %j', (typeName, expectedResponses) => {
  const responses = [];
  scheduler.setResponseListener((response) => responses.push(response));

  notifyKit.onForegroundEvent.mock.lastCall[0]({
    type: EventType[typeName],
    detail: { notification: { id: 'a/2027-06-01' } },
  });

  expect(responses).toEqual(expectedResponses);
});
