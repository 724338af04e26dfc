import type { ReactElement } from 'react';

import { joinLabels } from '@/i18n/joinLabels';

import { useCardStyle } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { type Tone, TONES } from './theme/palette';
import { useIsCompact } from './useIsCompact';

type StatTileProps = { label: string; value: string; caption?: string; icon?: IconComponent; tone?: Tone };

/** One figure in a card. It fills the height of its `Grid` cell. */
export function StatTile({ label, value, caption, icon, tone = 'accent' }: StatTileProps): ReactElement {
  const cardStyle = useCardStyle();
  const isCompact = useIsCompact();
  return (
    <Column accessible aria-label={joinLabels(label, value, caption)} gap={2} style={[cardStyle, { flexGrow: 1 }]}>
      <Row gap={6}>
        {icon && !isCompact && <Icon icon={icon} size={16} color={TONES[tone].strong} />}
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </Row>
      <Text variant={isCompact ? 'heading' : 'title'}>{value}</Text>
      <Subtitle text={caption} />
    </Column>
  );
}
