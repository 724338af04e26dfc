import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type Baby, GROWTH_LIMITS, type GrowthIndicator, type GrowthMeasurement } from '@/domain/baby/baby';
import { isQuantityValid } from '@/domain/baby/entryValidation';
import { isInfant } from '@/domain/baby/getAge';
import { parseMetricWeight } from '@/domain/baby/parseQuantity';
import { getGrowthPercentile } from '@/domain/growth/getGrowthPercentile';
import { useBabyRecords } from '@/features/baby/babyHooks';
import { getGrowthUnit } from '@/features/baby/displayUnits';
import { describeReading } from '@/features/baby/growth/describeReading';
import { PercentileScale } from '@/features/baby/growth/PercentileScale';
import { getPercentileMessage, GROWTH_INDICATOR_LABELS } from '@/i18n/babyLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { PoundsAndOuncesField } from './PoundsAndOuncesField';
import { QuantityField, type QuantityProps } from './QuantityField';

const INSTRUCTIONS: Record<GrowthIndicator, MessageDescriptor> = {
  weightGrams: msg`Without clothes or a diaper`,
  lengthMillimeters: msg`Lying down, head to heel`,
  headCircumferenceMillimeters: msg`Around the widest part`,
};

type IndicatorProps = { baby: Baby; measurement: GrowthMeasurement; indicator: GrowthIndicator };

function IndicatorField({ indicator, ...quantityProps }: QuantityProps & { indicator: GrowthIndicator }): ReactElement {
  const { i18n } = useLingui();
  const formats = useFormats();
  const isWeight = indicator === 'weightGrams';
  if (isWeight && formats.weightUnit === 'pound') {
    return <PoundsAndOuncesField {...quantityProps} />;
  }
  return (
    <QuantityField
      label={i18n._(GROWTH_INDICATOR_LABELS[indicator])}
      unit={getGrowthUnit(formats, indicator)}
      limits={GROWTH_LIMITS[indicator]}
      parseText={isWeight ? parseMetricWeight : undefined}
      {...quantityProps}
    />
  );
}

/** The latest reading before `measurement.date`, or how to measure when there is none. */
function useIndicatorHint({ baby, measurement, indicator }: IndicatorProps): string {
  const { t, i18n } = useLingui();
  const formats = useFormats();
  const previousMeasurement = useBabyRecords('growthMeasurements', baby.id).findLast(
    (other) => other.id !== measurement.id && other.date < measurement.date && other[indicator] !== undefined,
  );
  const reading =
    previousMeasurement && describeReading(i18n, formats, { baby, measurement: previousMeasurement, indicator });
  if (!reading) {
    return i18n._(INSTRUCTIONS[indicator]);
  }
  const quantity = reading.valueText;
  const date = formats.formatDate(reading.date, 'short');
  return t`Before: ${quantity} on ${date}`;
}

/** One quantity of a measurement. Its percentile updates during input, which makes a mistyped digit visible. */
export function IndicatorCard({ onChange, ...props }: IndicatorProps & Pick<QuantityProps, 'onChange'>): ReactElement {
  const { i18n } = useLingui();
  const hint = useIndicatorHint(props);
  const { baby, measurement, indicator } = props;
  const value = measurement[indicator];
  const isValid = isQuantityValid(value, GROWTH_LIMITS[indicator]);
  const percentile = isValid ? getGrowthPercentile(baby, measurement, indicator) : null;
  return (
    <Card gap={8}>
      <IndicatorField indicator={indicator} value={value} onChange={onChange} />
      {baby.sex && isInfant(baby.birthDate, measurement.date) && <PercentileScale percentile={percentile} />}
      <Row isWrapping justify="space-between" style={{ rowGap: 2 }}>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
        {percentile !== null && (
          <Text variant="captionStrong" color="fertile">
            {i18n._(getPercentileMessage(percentile))}
          </Text>
        )}
      </Row>
    </Card>
  );
}
