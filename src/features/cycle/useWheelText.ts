import { useLingui } from '@lingui/react/macro';

import type { Wheel } from '@/domain/cycle/buildWheel';
import { isPeriodOverdue } from '@/domain/cycle/isPeriodOverdue';
import { getDaysBetween } from '@/domain/dates/localDate';
import { isSameYear } from '@/domain/dates/months';
import { getDayCountMessage, getMarginMessage } from '@/i18n/cycleLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';

type WheelText = { lead: string; figure: string; detail: string };

/** The three lines in the center of the wheel. */
export function useWheelText(wheel: Wheel): WheelText {
  const { t, i18n } = useLingui();
  const { formatDate } = useFormats();
  const today = useToday();
  const { status, predictions, cycles, cycleDay, hormonalCourse } = useCycleAnalysis();
  const isBleeding = cycles.at(-1)?.period.hasEnded === false;
  const [prediction] = predictions;
  const dayNumber = prediction && isBleeding && cycleDay !== null ? cycleDay : wheel.dayNumber;
  const dayText = t`Day ${dayNumber}`;
  if (!prediction) {
    return { lead: t`In this pack`, figure: dayText, detail: t`No bleed is predicted` };
  }

  if (isPeriodOverdue(status)) {
    const expectedDate = formatDate(
      prediction.startDate,
      isSameYear(prediction.startDate, today) ? 'long' : 'shortWithYear',
    );
    const lateText = hormonalCourse ? t`No bleed logged` : t`Period is late`;
    return {
      lead: status === 'late' ? lateText : t`No period logged`,
      figure: dayText,
      detail: t`Expected ${expectedDate}`,
    };
  }

  const expectedDate = `${formatDate(prediction.startDate, 'shortWithWeekday')}, ${i18n._(getMarginMessage(prediction.marginDays))}`;
  const dayCount = getDaysBetween(today, prediction.startDate);
  if (isBleeding) {
    return { lead: hormonalCourse ? t`Bleeding` : t`Period`, figure: dayText, detail: t`Next: ${expectedDate}` };
  }
  if (dayCount <= 0) {
    const figure =
      dayCount === 0
        ? t`Today`
        : t({ message: 'Any day', comment: 'The period may come any day now. At most 10 characters.' });
    return { lead: hormonalCourse ? t`Bleed due` : t`Period due`, figure, detail: expectedDate };
  }
  const naturalLead = prediction.isRoughGuess ? t`Rough guess: period in` : t`Period in`;
  return {
    lead: hormonalCourse ? t`Withdrawal bleed in` : naturalLead,
    figure: i18n._(getDayCountMessage(dayCount)),
    detail: expectedDate,
  };
}
