import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { FERTILE_WINDOW_CAVEAT } from '@/i18n/cycleLabels';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { LegendItem, LegendSwatch } from './LegendItem';

type CycleLegendProps = { hasFertileWindow: boolean; hasLutealPhase?: boolean };

export function CycleLegend({ hasFertileWindow, hasLutealPhase }: CycleLegendProps): ReactElement {
  const { t, i18n } = useLingui();
  return (
    <Column gap={2}>
      <Row isWrapping justify="center" style={{ rowGap: 2 }}>
        <LegendItem label={t`Bleeding`} marker={<LegendSwatch color="period" />} />
        {hasFertileWindow && <LegendItem label={t`Fertile window`} marker={<LegendSwatch color="fertile" />} />}
        {hasLutealPhase && <LegendItem label={t`Luteal phase`} marker={<LegendSwatch color="luteal" />} />}
      </Row>
      {hasFertileWindow && (
        <Text variant="footnote" color="textMuted" align="center">
          {i18n._(FERTILE_WINDOW_CAVEAT)}
        </Text>
      )}
    </Column>
  );
}
