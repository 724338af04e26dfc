import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type Mood, MOODS } from '@/domain/dayLog/dayLog';
import { MOOD_LABELS } from '@/i18n/dayLogLabels';
import { TileGroup, type TileOption } from '@/ui/forms/TileGroup';
import { Icon } from '@/ui/Icon';

import { MOOD_ICONS } from './dayLogIcons';

type MoodTilesProps = { value: Mood | undefined; onChange: (mood: Mood | undefined) => unknown };

export function MoodTiles(props: MoodTilesProps): ReactElement {
  const { t, i18n } = useLingui();
  const options = MOODS.map((mood): TileOption<Mood> => ({
    value: mood,
    label: i18n._(MOOD_LABELS[mood]),
    renderGlyph: (color) => <Icon icon={MOOD_ICONS[mood]} size={24} color={color} />,
  }));
  return <TileGroup label={t`Mood`} tone="accent" options={options} {...props} />;
}
