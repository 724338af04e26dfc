import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type Mood, MOODS } from '@/domain/dayLog/dayLog';
import { MOOD_LABELS } from '@/i18n/dayLogLabels';
import { ChipGroup } from '@/ui/Chip';

import { MOOD_ICONS } from './dayLogIcons';

export function MoodChips(props: {
  value: Mood | undefined;
  onChange: (mood: Mood | undefined) => unknown;
}): ReactElement {
  const { t, i18n } = useLingui();
  const options = MOODS.map((value) => ({ value, label: i18n._(MOOD_LABELS[value]), icon: MOOD_ICONS[value] }));
  return <ChipGroup label={t`Mood`} options={options} {...props} />;
}
