import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { DateRange } from '@/domain/dates/localDate';
import { getRecentRange, getWholeRange } from '@/domain/report/reportOptions';
import { useToday } from '@/services/TodayProvider';
import { useCycleHistory } from '@/storage/cycleHooks';
import { DateField } from '@/ui/forms/PickerFields';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { Grid } from '@/ui/layout';

type RangeFieldsProps = { range: DateRange; onChange: (range: DateRange) => void };

export function RangeFields({ range, onChange }: RangeFieldsProps): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const history = useCycleHistory();
  const presetRanges = {
    halfYear: getRecentRange(6, today),
    year: getRecentRange(12, today),
    everything: getWholeRange(history, today),
  };
  const options = [
    { value: 'halfYear', label: t`6 months` },
    { value: 'year', label: t`12 months` },
    { value: 'everything', label: t`Everything` },
  ] as const;
  const selectedOption = options.find(
    ({ value }) => presetRanges[value].startDate === range.startDate && range.endDate === today,
  );

  return (
    <>
      <SegmentedControl
        label={t`Dates covered`}
        options={options}
        value={selectedOption?.value}
        onChange={(preset) => onChange(presetRanges[preset])}
      />
      <Grid gap={8} minimumItemWidth={120}>
        <DateField
          label={t`First day`}
          value={range.startDate}
          maximumDate={range.endDate}
          onChange={(startDate) => onChange({ ...range, startDate })}
        />
        <DateField
          label={t`Last day`}
          value={range.endDate}
          minimumDate={range.startDate}
          maximumDate={today}
          onChange={(endDate) => onChange({ ...range, endDate })}
        />
      </Grid>
    </>
  );
}
