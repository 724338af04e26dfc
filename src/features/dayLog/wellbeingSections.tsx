import { useLingui } from '@lingui/react/macro';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { MAXIMUM_ENERGY, MAXIMUM_HOT_FLASH_COUNT, MAXIMUM_NOTE_LENGTH } from '@/domain/dayLog/dayLog';
import { MoodTiles } from '@/ui/dayLog/MoodTiles';
import { SleepQualityControl } from '@/ui/dayLog/SleepQualityControl';
import type { DraftFieldsProps } from '@/ui/dayLog/TemperatureFields';
import { StepperRow } from '@/ui/forms/Stepper';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { TextField } from '@/ui/forms/TextField';
import { TileGroup, type TileOption } from '@/ui/forms/TileGroup';
import { ListGroup } from '@/ui/ListGroup';
import { TopicCard } from '@/ui/TopicCard';

import { EnergyGlyph } from './glyphs';

const ENERGY_LEVELS = Array.from({ length: MAXIMUM_ENERGY }, (_, index) => index + 1);

// The stepper's position below 0 stands for "not logged".
const UNLOGGED_COUNT = -1;

export function MoodSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <TopicCard icon={Smile} title={t`Mood`}>
      <MoodTiles value={draft.mood} onChange={(mood) => onChange({ mood })} />
    </TopicCard>
  );
}

export function EnergySection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  const options = ENERGY_LEVELS.map((energy): TileOption<number> => ({
    value: energy,
    label: String(energy),
    spokenLabel: t`Energy ${energy} of 5`,
    renderGlyph: (color) => <EnergyGlyph energy={energy} color={color} />,
  }));
  return (
    <TopicCard icon={Sun} tone="warning" title={t`Energy`} subtitle={t`From 1, drained, to 5, full of energy`}>
      <TileGroup
        label={t`Energy`}
        tone="warning"
        options={options}
        value={draft.energy}
        onChange={(energy) => onChange({ energy })}
      />
    </TopicCard>
  );
}

export function PerimenopauseSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <ListGroup>
        <StepperRow
          label={t`Hot flashes`}
          value={draft.hotFlashCount ?? UNLOGGED_COUNT}
          valueText={draft.hotFlashCount === undefined ? '–' : String(draft.hotFlashCount)}
          minimum={UNLOGGED_COUNT}
          maximum={MAXIMUM_HOT_FLASH_COUNT}
          onChange={(count) => onChange({ hotFlashCount: count === UNLOGGED_COUNT ? undefined : count })}
        />
        <SwitchRow
          title={t`Hormone therapy`}
          isOn={draft.tookHormoneTherapy === true}
          onChange={(isOn) => onChange({ tookHormoneTherapy: isOn ? true : undefined })}
        />
      </ListGroup>
      <TopicCard icon={Moon} title={t`Sleep quality`}>
        <SleepQualityControl value={draft.sleepQuality} onChange={(sleepQuality) => onChange({ sleepQuality })} />
      </TopicCard>
    </>
  );
}

export function NoteSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  const length = draft.note?.length ?? 0;
  return (
    <TopicCard icon={NotebookPen} title={t`Note`}>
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
    </TopicCard>
  );
}
