import { useLingui } from '@lingui/react/macro';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sprout from 'lucide-react-native/icons/sprout';
import { type ReactElement, useState } from 'react';

import { APP_NAME } from '@/domain/appName';
import { FERTILE_WINDOW_CAVEAT, FERTILE_WINDOW_HIDDEN_MESSAGES } from '@/i18n/cycleLabels';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useProfile, useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { Card } from '@/ui/Card';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { IconList } from '@/ui/IconList';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { DiscreetModeRow } from '@/ui/reminders/DiscreetModeRow';
import { DiscreetPreview } from '@/ui/reminders/DiscreetPreview';
import { Screen } from '@/ui/screen/Screen';

import { CalendarAccessNotice } from './CalendarAccessNotice';
import { CalendarSyncNotice } from './CalendarSyncNotice';
import { SyncedEventList } from './SyncedEventList';
import { type EnableSyncResult, useEnableSync } from './useEnableSync';

/** While sync is off: why turning it on or off did not complete, or else what it would do. */
function DisabledExplanation({ result }: { result: EnableSyncResult | null }): ReactElement {
  const { t } = useLingui();
  if (useSettings('calendarLink').problem === 'permissionRevoked') {
    return (
      <CalendarAccessNotice
        message={t`Your dates are still in the calendar. Allow access so that ${APP_NAME} can remove them, or delete its calendar yourself.`}
      />
    );
  }
  if (result === 'permissionDenied') {
    return (
      <CalendarAccessNotice
        message={t`Sync stays off. Allow full calendar access for ${APP_NAME} in your phone’s settings, then turn it on again.`}
      />
    );
  }
  if (result === 'noAccount') {
    return (
      <Notice
        tone="warning"
        icon={CalendarX}
        message={t`This phone has no calendar yet. Open its calendar app once, then try again.`}
      />
    );
  }
  return (
    <Card>
      <IconList
        items={[
          { icon: RefreshCw, text: t`The dates update whenever your prediction changes.` },
          { icon: Lock, text: t`Only predicted dates are shared. Your log stays in the app.` },
          { icon: CalendarX, text: t`Turning sync off removes the calendar.` },
        ]}
      />
    </Card>
  );
}

export function CalendarSyncScreen(): ReactElement {
  const { t, i18n } = useLingui();
  const { isEnabled, includesFertileWindows, account, problem } = useSettings('calendarLink');
  const { isDiscreet } = useProfile();
  const { predictions, fertileWindowHiddenReason: hiddenReason } = useCycleAnalysis();
  const patchLink = usePatchSettings('calendarLink');
  const patchProfile = usePatchSettings('profile');
  const enableSync = useEnableSync();
  const [result, setResult] = useState<EnableSyncResult | null>(null);
  return (
    <Screen title={t`Calendar sync`}>
      <CalendarSyncNotice />
      <DiscreetPreview only="calendarEvent" isDiscreet={isDiscreet} date={predictions[0]?.startDate} />
      <ListGroup>
        <SwitchRow
          icon={CalendarSync}
          tone="period"
          title={t`Add predicted periods`}
          subtitle={t`To a calendar of their own`}
          isOn={isEnabled}
          onChange={(isOn) => (isOn ? enableSync().then(setResult) : patchLink({ isEnabled: false }))}
        />
        <SwitchRow
          icon={Sprout}
          tone="fertile"
          title={t`Fertile windows too`}
          subtitle={i18n._(hiddenReason ? FERTILE_WINDOW_HIDDEN_MESSAGES[hiddenReason] : FERTILE_WINDOW_CAVEAT)}
          isOn={isEnabled && includesFertileWindows}
          isDisabled={!isEnabled}
          onChange={(isOn) => patchLink({ includesFertileWindows: isOn })}
        />
        <DiscreetModeRow isOn={isDiscreet} onChange={(isOn) => patchProfile({ isDiscreet: isOn })} />
      </ListGroup>
      {!isEnabled && <DisabledExplanation result={result} />}
      {isEnabled && account && !problem && <SyncedEventList account={account} />}
    </Screen>
  );
}
