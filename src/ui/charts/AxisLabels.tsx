import type { ReactElement } from 'react';

import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';

const ALIGNMENTS = [undefined, 'center', 'right'] as const;

/** Labels under the start, middle and end of a chart. The chart's own spoken label replaces them. */
export function AxisLabels({ labels }: { labels: readonly [string, string, string] }): ReactElement {
  return (
    <Row aria-hidden gap={4} align="flex-start">
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="footnote"
          color="textMuted"
          align={ALIGNMENTS[index]}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={{ flex: 1 }}
        >
          {label}
        </Text>
      ))}
    </Row>
  );
}
