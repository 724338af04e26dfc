import { useLingui } from '@lingui/react/macro';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';

import { MAXIMUM_HOT_FLASH_COUNT, MAXIMUM_NOTE_LENGTH } from '@/domain/dayLog/dayLog';
import { MoodChips } from '@/ui/dayLog/MoodChips';
import { SleepQualityControl } from '@/ui/dayLog/SleepQualityControl';
import type { DraftFieldsProps } from '@/ui/dayLog/TemperatureFields';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Stepper } from '@/ui/Stepper';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextField } from '@/ui/TextField';

const ENERGY_LEVELS = [1, 2, 3, 4, 5];

// The stepper's position below 0 stands for "not logged".
const UNLOGGED_COUNT = -1;

export function MoodSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`Mood`}>
      <MoodChips value={draft.mood} onChange={(mood) => onChange({ mood })} />
    </Section>
  );
}

export function EnergySection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`Energy`} subtitle={t`From 1, drained, to 5, full of energy`}>
      <SegmentedControl
        label={t`Energy`}
        options={ENERGY_LEVELS.map((energy) => ({
          value: energy,
          label: String(energy),
          spokenLabel: t`Energy ${energy} of 5`,
        }))}
        value={draft.energy}
        onChange={(energy) => onChange({ energy: energy === draft.energy ? undefined : energy })}
      />
    </Section>
  );
}

export function PerimenopauseSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <Stepper
        label={t`Hot flashes`}
        value={draft.hotFlashCount ?? UNLOGGED_COUNT}
        valueText={draft.hotFlashCount === undefined ? '–' : String(draft.hotFlashCount)}
        minimum={UNLOGGED_COUNT}
        maximum={MAXIMUM_HOT_FLASH_COUNT}
        onChange={(count) => onChange({ hotFlashCount: count === UNLOGGED_COUNT ? undefined : count })}
      />
      <SwitchRow
        icon={Pill}
        title={t`Hormone therapy`}
        isOn={draft.tookHormoneTherapy === true}
        onChange={(isOn) => onChange({ tookHormoneTherapy: isOn ? true : undefined })}
      />
      <Section title={t`Sleep quality`}>
        <SleepQualityControl value={draft.sleepQuality} onChange={(sleepQuality) => onChange({ sleepQuality })} />
      </Section>
    </>
  );
}

export function NoteSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  const length = draft.note?.length ?? 0;
  return (
    <Section title={t`Note`}>
      <TextField
        multiline
        label={t`Anything else about this day`}
        value={draft.note ?? ''}
        hint={t`Characters: ${length} of ${MAXIMUM_NOTE_LENGTH}`}
        error={
          length > MAXIMUM_NOTE_LENGTH
            ? t`This note is too long. Characters: ${length} of ${MAXIMUM_NOTE_LENGTH}`
            : undefined
        }
        onChangeText={(note) => onChange({ note })}
      />
    </Section>
  );
}
