import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { MILLISECONDS_PER_MINUTE, toLocalDate, toLocalTime } from '@/domain/dates/instant';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTimeZone } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';
import { useProfile } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { Column } from '@/ui/layout';
import { DiscreetModeRow } from '@/ui/reminders/DiscreetModeRow';
import { DiscreetPreview } from '@/ui/reminders/DiscreetPreview';
import { Text } from '@/ui/Text';

import { useReminderPlan } from './useReminderPlan';

/** The next planned reminder as the lock screen will show it, above the switch that changes its words. */
export function NextReminderPreview(): ReactElement {
  const { t } = useLingui();
  const { formatDate, formatTime } = useFormats();
  const timeZone = useTimeZone();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const { isDiscreet } = useProfile();
  const patchProfile = usePatchSettings('profile');
  const reminder = useReminderPlan().find(({ firesAt }) => firesAt > now);

  function getCaption(): string {
    if (!reminder) {
      return t`An example. No reminder is planned.`;
    }
    const date = formatDate(toLocalDate(reminder.firesAt, timeZone), 'shortWithYear');
    const time = formatTime(toLocalTime(reminder.firesAt, timeZone));
    return t`Next reminder: ${date}, ${time}`;
  }

  return (
    <>
      <Column gap={8}>
        <DiscreetPreview only="notification" isDiscreet={isDiscreet} reminder={reminder ?? { type: 'dailyLog' }} />
        <Text variant="caption" color="textMuted" align="center">
          {getCaption()}
        </Text>
      </Column>
      <DiscreetModeRow isOn={isDiscreet} onChange={(isOn) => patchProfile({ isDiscreet: isOn })} />
    </>
  );
}
