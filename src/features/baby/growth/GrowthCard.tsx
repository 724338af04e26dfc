import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { type Baby, GROWTH_INDICATORS, type GrowthIndicator } from '@/domain/baby/baby';
import { getDaysBetween } from '@/domain/dates/localDate';
import { listGrowthPoints } from '@/domain/growth/listGrowthPoints';
import { useBabyRecords } from '@/features/baby/babyHooks';
import { getGrowthUnit } from '@/features/baby/displayUnits';
import { GROWTH_INDICATOR_LABELS } from '@/i18n/babyLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { Chart } from '@/ui/charts/Chart';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { Column, Row } from '@/ui/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';

import { createGrowthChartOption } from './createGrowthChartOption';
import { useLatestReading } from './useLatestReading';

export function GrowthCard({ baby }: { baby: Baby }): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const formats = useFormats();
  const today = useToday();
  const [indicator, setIndicator] = useState<GrowthIndicator>('weightGrams');
  const reading = useLatestReading(baby, indicator);
  const points = listGrowthPoints(baby, useBabyRecords('growthMeasurements', baby.id), indicator);
  const ageDays = points.at(-1)?.ageDays ?? getDaysBetween(baby.birthDate, today);
  const indicatorLabel = i18n._(GROWTH_INDICATOR_LABELS[indicator]);
  const quantity = `${indicatorLabel} (${getGrowthUnit(formats, indicator).symbol})`;
  return (
    <Card>
      <SegmentedControl
        label={t`Measurement`}
        options={GROWTH_INDICATORS.map((value) => ({ value, label: i18n._(GROWTH_INDICATOR_LABELS[value]) }))}
        value={indicator}
        onChange={setIndicator}
      />
      {reading ? (
        <Row isWrapping justify="space-between" gap={8}>
          <Column gap={0}>
            <Text variant="title">{reading.valueText}</Text>
            <Text variant="caption" color="textMuted">
              {formats.formatDate(reading.date, 'longWithYear')}
            </Text>
          </Column>
          {reading.percentileText !== undefined && <Tag tone="fertile" label={reading.percentileText} />}
        </Row>
      ) : (
        <Text color="textMuted">{t`Add a measurement to see it on the curve.`}</Text>
      )}

      <Column gap={4}>
        <Chart
          label={joinLabels(t`Growth curve`, indicatorLabel, reading?.valueText, reading?.percentileText)}
          option={createGrowthChartOption({ points, indicator, sex: baby.sex, ageDays, formats, colors })}
          height={280}
        />
        <Text variant="caption" color="textMuted" align="center">
          {baby.sex
            ? t`${quantity} by age in months, with WHO percentiles`
            : t`${quantity} by age in months, with the WHO range for girls and boys together`}
        </Text>
      </Column>
    </Card>
  );
}
