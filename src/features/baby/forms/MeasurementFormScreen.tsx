import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { GROWTH_INDICATORS } from '@/domain/baby/baby';
import { findMeasurementError } from '@/domain/baby/entryValidation';
import { formatBabyAge } from '@/i18n/babyLabels';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { DateField } from '@/ui/forms/PickerFields';
import { PageTitle } from '@/ui/screen/PageTitle';

import { EntryForm } from './EntryForm';
import { IndicatorCard } from './IndicatorCard';
import { useEntryDateLimits } from './useEntryDateLimits';
import { useEntryDraft } from './useEntryDraft';

export function MeasurementFormScreen({ route }: ScreenProps<'MeasurementForm'>): ReactElement {
  const { t, i18n } = useLingui();
  const today = useToday();
  const baby = useRecord('babies', route.params.babyId);
  const dateLimits = useEntryDateLimits(route.params.babyId);
  const draft = useEntryDraft(
    'growthMeasurements',
    route.params,
    ({ storedEntry, id, babyId }) => storedEntry ?? { id, babyId, date: route.params.date ?? today },
  );
  const { entry: measurement, setEntry: setMeasurement } = draft;
  return (
    <EntryForm title={t`Measurement`} tone="period" draft={draft} findError={findMeasurementError}>
      {baby && (
        <>
          <PageTitle
            title={formatBabyAge(i18n, baby, measurement.date)}
            description={t`Fill in what was measured. One is enough.`}
          />
          <DateField
            label={t`Date`}
            value={measurement.date}
            onChange={(date) => setMeasurement({ ...measurement, date })}
            {...dateLimits}
          />
          {GROWTH_INDICATORS.map((indicator) => (
            <IndicatorCard
              key={indicator}
              baby={baby}
              measurement={measurement}
              indicator={indicator}
              onChange={(value) => setMeasurement({ ...measurement, [indicator]: value })}
            />
          ))}
        </>
      )}
    </EntryForm>
  );
}
