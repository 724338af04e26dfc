import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { ContractionAnalysis } from '@/domain/pregnancy/analyzeContractions';
import { formatTimer } from '@/i18n/formatDuration';
import { joinLabels } from '@/i18n/joinLabels';
import { Card } from '@/ui/Card';
import { Column, Grid } from '@/ui/layout';
import { Text } from '@/ui/Text';

function formatMedian(milliseconds: number | null): string {
  return milliseconds === null ? '–' : formatTimer(milliseconds);
}

export function ContractionStatistics({ analysis }: { analysis: ContractionAnalysis }): ReactElement {
  const { t } = useLingui();
  const figures = [
    {
      label: t({ message: 'Typical length', context: 'duration of a contraction' }),
      value: formatMedian(analysis.medianDurationMilliseconds),
    },
    { label: t`Apart`, value: formatMedian(analysis.medianIntervalMilliseconds) },
    { label: t`In the last hour`, value: String(analysis.lastHourCount) },
  ];
  return (
    <Card>
      <Grid minimumItemWidth={72} gap={8}>
        {figures.map(({ label, value }) => (
          <Column key={label} accessible aria-label={joinLabels(label, value)} align="center" gap={0}>
            <Text variant="title">{value}</Text>
            <Text variant="caption" color="textMuted" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </Grid>
    </Card>
  );
}
