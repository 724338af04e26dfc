import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getDaysBetween,
  getLaterDate,
  type LocalDate,
} from '@/domain/dates/localDate';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Card } from '@/ui/Card';
import { DateField } from '@/ui/forms/PickerFields';
import { Grid } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { PlannerOutcome } from './PlannerOutcome';

export function PlannerCard(): ReactElement {
  const { t } = useLingui();
  const { hormonalCourse } = useCycleAnalysis();
  const today = useToday();
  const [chosenRange, setChosenRange] = useState<DateRange>({
    startDate: today,
    endDate: addDays(today, DAYS_PER_WEEK - 1),
  });
  // `today` can pass the chosen dates while the screen is open.
  const range = {
    startDate: getLaterDate(chosenRange.startDate, today),
    endDate: getLaterDate(chosenRange.endDate, today),
  };

  /** A start after the current end moves the whole range. */
  function changeStartDate(startDate: LocalDate): void {
    const shiftedEndDate = addDays(startDate, getDaysBetween(range.startDate, range.endDate));
    setChosenRange({ startDate, endDate: startDate > range.endDate ? shiftedEndDate : range.endDate });
  }

  return (
    <Card>
      <Text variant="heading" role="heading">
        {hormonalCourse ? t`Will I be bleeding?` : t`Will I have my period?`}
      </Text>
      <Grid gap={8}>
        <DateField
          label={t({ message: 'From', context: 'date range' })}
          value={range.startDate}
          minimumDate={today}
          onChange={changeStartDate}
        />
        <DateField
          label={t({ message: 'To', context: 'date range' })}
          value={range.endDate}
          minimumDate={range.startDate}
          onChange={(endDate) => setChosenRange({ ...range, endDate })}
        />
      </Grid>
      <PlannerOutcome range={range} />
    </Card>
  );
}
