import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Slider from '@react-native-community/slider';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { MAXIMUM_MEDICATION_LENGTH, MAXIMUM_PAIN } from '@/domain/dayLog/dayLog';
import { SEVERE_PAIN } from '@/domain/insights/typicalRanges';
import type { DraftFieldsProps } from '@/ui/dayLog/TemperatureFields';
import { TextField } from '@/ui/forms/TextField';
import { InlineAction } from '@/ui/InlineAction';
import { Grid } from '@/ui/layout';
import { MINIMUM_TOUCH_SIZE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { TopicCard } from '@/ui/TopicCard';

const MAXIMUM_MILD_PAIN = 3;

function getPainMessage(pain: number | undefined): MessageDescriptor {
  if (pain === undefined) return msg`Not logged`;
  if (pain === 0) return msg`No pain`;
  if (pain <= MAXIMUM_MILD_PAIN) return msg({ message: `${pain} · Mild`, comment: 'A pain level.' });
  if (pain < SEVERE_PAIN) return msg({ message: `${pain} · Moderate`, comment: 'A pain level.' });
  return msg({ message: `${pain} · Severe`, comment: 'A pain level.' });
}

export function PainSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const isLogged = draft.pain !== undefined;
  return (
    <TopicCard
      icon={Zap}
      tone="warning"
      title={t`Pain`}
      subtitle={i18n._(getPainMessage(draft.pain))}
      accessory={
        isLogged ? (
          <InlineAction
            label={t`Clear`}
            spokenLabel={t`Clear the pain level`}
            onPress={() => onChange({ pain: undefined })}
          />
        ) : (
          <InlineAction label={t`No pain`} onPress={() => onChange({ pain: 0 })} />
        )
      }
    >
      <Slider
        aria-label={t`Pain from 0 to 10`}
        minimumValue={0}
        maximumValue={MAXIMUM_PAIN}
        step={1}
        value={draft.pain ?? 0}
        onValueChange={(pain) => onChange({ pain: Math.round(pain) })}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={isLogged ? colors.accent : colors.textMuted}
        thumbSize={26}
        style={{ height: MINIMUM_TOUCH_SIZE }}
      />
      <Grid gap={8} minimumItemWidth={110}>
        <TextField
          label={t`Medication`}
          maxLength={MAXIMUM_MEDICATION_LENGTH}
          value={draft.medicationName ?? ''}
          onChangeText={(medicationName) => onChange({ medicationName })}
        />
        <TextField
          label={t`Dose`}
          maxLength={MAXIMUM_MEDICATION_LENGTH}
          value={draft.medicationDose ?? ''}
          onChangeText={(medicationDose) => onChange({ medicationDose })}
        />
      </Grid>
    </TopicCard>
  );
}
