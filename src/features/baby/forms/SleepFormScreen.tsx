import { useLingui } from '@lingui/react/macro';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { isChronological, type Sleep } from '@/domain/baby/baby';
import { findSleepError } from '@/domain/baby/entryValidation';
import { findOngoingSleep, getSleepEnd, getSleepMilliseconds } from '@/domain/baby/sleepTimer';
import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { useBabyRecords, useClockReading } from '@/features/baby/babyHooks';
import { useDurationConfirmation } from '@/features/baby/useDurationConfirmation';
import { formatDuration } from '@/i18n/formatDuration';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { InstantField } from '@/ui/forms/PickerFields';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { IconEmblem } from '@/ui/illustrations/IconEmblem';
import { Text } from '@/ui/Text';

import { EntryForm } from './EntryForm';
import { useEntryDateLimits } from './useEntryDateLimits';
import { useEntryDraft } from './useEntryDraft';

export function SleepFormScreen({ route }: ScreenProps<'SleepForm'>): ReactElement {
  const { t, i18n } = useLingui();
  const { now } = useClockReading();
  const confirmDuration = useDurationConfirmation();
  const dateLimits = useEntryDateLimits(route.params.babyId);
  const ongoingSleep = findOngoingSleep(useBabyRecords('sleeps', route.params.babyId));
  const draft = useEntryDraft(
    'sleeps',
    route.params,
    ({ storedEntry, id, babyId }) =>
      storedEntry ?? { id, babyId, startedAt: now - MILLISECONDS_PER_HOUR, endedAt: now },
  );
  const { entry: sleep, setEntry: setSleep } = draft;
  // A baby has at most one ongoing sleep.
  const canBeOngoing = ongoingSleep === undefined || ongoingSleep.id === sleep.id;

  async function prepareSleep(): Promise<Sleep | null> {
    return (await confirmDuration('sleeps', getSleepMilliseconds(sleep, now))) ? sleep : null;
  }

  return (
    <EntryForm title={t`Sleep`} tone="accent" draft={draft} findError={findSleepError} prepareEntry={prepareSleep}>
      <IconEmblem icon={Moon} />
      <Text variant="title" align="center">
        {isChronological(sleep) ? formatDuration(i18n, getSleepMilliseconds(sleep, now)) : t`Check the times`}
      </Text>
      <InstantField
        label={t`Fell asleep`}
        value={sleep.startedAt}
        onChange={(startedAt) => setSleep({ ...sleep, startedAt })}
        {...dateLimits}
      />
      {sleep.endedAt !== undefined && (
        <InstantField
          label={t`Woke up`}
          value={sleep.endedAt}
          onChange={(endedAt) => setSleep({ ...sleep, endedAt })}
          {...dateLimits}
        />
      )}
      {canBeOngoing && (
        <SwitchRow
          title={t`Still asleep`}
          isOn={sleep.endedAt === undefined}
          onChange={(isOngoing) =>
            setSleep({ ...sleep, endedAt: isOngoing ? undefined : getSleepEnd(draft.initialEntry, now) })
          }
        />
      )}
    </EntryForm>
  );
}
