import type { ReactElement } from 'react';

import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';

type ColumnLabelsProps = { labels: readonly string[]; variant?: 'footnote' | 'caption' };

/** One centered label per column of equal width. The columns carry their own spoken labels. */
export function ColumnLabels({ labels, variant = 'footnote' }: ColumnLabelsProps): ReactElement {
  return (
    <Row aria-hidden gap={0}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant={variant}
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={{ flex: 1 }}
        >
          {label}
        </Text>
      ))}
    </Row>
  );
}
