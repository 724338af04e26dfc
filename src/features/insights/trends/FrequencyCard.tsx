import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { FrequencyRow } from '@/domain/insights/summarizeByCycleDay';
import { CycleDayAxis } from '@/features/insights/CycleDayAxis';
import { Card } from '@/ui/Card';
import { type DayBar, DayBars } from '@/ui/charts/DayBars';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { describeSubject } from './subjectLabels';

const STRIP_HEIGHT = 20;
// Keeps a day that was logged in one cycle of twelve distinct from a day that was never logged.
const MINIMUM_OPACITY = 0.16;

function createShareBar(share: number): DayBar {
  return share === 0
    ? { fraction: 1, color: 'surfaceMuted' }
    : { fraction: 1, color: 'accent', opacity: MINIMUM_OPACITY + (1 - MINIMUM_OPACITY) * share };
}

function FrequencyStrip({ row: { subject, shares } }: { row: FrequencyRow }): ReactElement {
  const { t, i18n } = useLingui();
  const { label, icon } = describeSubject(i18n, subject);
  const cycleDay = shares.indexOf(Math.max(...shares)) + 1;
  return (
    <Column gap={4}>
      <Row aria-hidden gap={6}>
        <Icon icon={icon} size={15} color="accent" />
        <Text variant="caption">{label}</Text>
      </Row>
      <DayBars
        label={t`${label}: most often on day ${cycleDay}`}
        bars={shares.map(createShareBar)}
        height={STRIP_HEIGHT}
      />
    </Column>
  );
}

type FrequencyCardProps = { title: string; rows: readonly FrequencyRow[]; dayCount: number };

export function FrequencyCard({ title, rows, dayCount }: FrequencyCardProps): ReactElement {
  const { t } = useLingui();
  if (rows.length === 0) {
    return <Card title={title} accessory={t`Nothing logged`} />;
  }
  return (
    <Card title={title} accessory={t`Stronger color, more often`} gap={10}>
      {rows.map((row) => (
        <FrequencyStrip key={row.subject} row={row} />
      ))}
      <CycleDayAxis dayCount={dayCount} />
    </Card>
  );
}
