import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { GROWTH_INDICATORS, GROWTH_LIMITS, type GrowthIndicator } from '@/domain/baby/baby';
import { findMeasurementError } from '@/domain/baby/entryValidation';
import { parseMetricWeight } from '@/domain/baby/parseQuantity';
import { getGrowthUnit } from '@/features/baby/displayUnits';
import { GROWTH_INDICATOR_LABELS } from '@/i18n/babyLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { DateField } from '@/ui/PickerFields';

import { EntryForm } from './EntryForm';
import { PoundsAndOuncesField } from './PoundsAndOuncesField';
import { QuantityField, type QuantityProps } from './QuantityField';
import { useEntryDateLimits } from './useEntryDateLimits';
import { useEntryDraft } from './useEntryDraft';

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

export function MeasurementFormScreen({ route }: ScreenProps<'MeasurementForm'>): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const dateLimits = useEntryDateLimits(route.params.babyId);
  const draft = useEntryDraft(
    'growthMeasurements',
    route.params,
    ({ storedEntry, id, babyId }) => storedEntry ?? { id, babyId, date: route.params.date ?? today },
  );
  const { entry: measurement, setEntry: setMeasurement } = draft;
  return (
    <EntryForm title={t`Measurement`} tone="period" draft={draft} findError={findMeasurementError}>
      <Card>
        <DateField
          label={t`Date`}
          value={measurement.date}
          onChange={(date) => setMeasurement({ ...measurement, date })}
          {...dateLimits}
        />
      </Card>
      <Card
        title={t`What was measured?`}
        subtitle={t`One is enough. Measure length lying down, and the head around its widest part.`}
      >
        {GROWTH_INDICATORS.map((indicator) => (
          <IndicatorField
            key={indicator}
            indicator={indicator}
            value={measurement[indicator]}
            onChange={(value) => setMeasurement({ ...measurement, [indicator]: value })}
          />
        ))}
      </Card>
    </EntryForm>
  );
}
