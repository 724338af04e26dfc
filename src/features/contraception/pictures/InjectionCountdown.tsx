import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { buildCourseRing } from '@/domain/contraception/buildCourseRing';
import { type CourseLog, getInjectionIntervalDays, getInjectionRange } from '@/domain/contraception/doseSchedule';
import { DAYS_PER_WEEK, getDaysBetween } from '@/domain/dates/localDate';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';

import { PictureCaption } from './PictureCaption';
import { SegmentDial } from './SegmentDial';

export function InjectionCountdown({ log }: { log: CourseLog }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDate } = useFormats();
  const today = useToday();
  const { startDate, endDate } = getInjectionRange(log);
  const weekCount = Math.ceil(getInjectionIntervalDays(log.course) / DAYS_PER_WEEK);
  const weekNumber = buildCourseRing(log, today).intervalNumber;
  const lastDate = formatDate(startDate, 'long');
  const dueDate = formatDate(endDate, 'long');

  function getCenterTexts(): { figure: string; caption: string } {
    if (today < endDate) return { figure: t`Week ${weekNumber}`, caption: t`of ${weekCount}` };
    if (today === endDate) return { figure: t`Today`, caption: dueDate };
    return { figure: i18n._(getDayCountMessage(getDaysBetween(endDate, today))), caption: t`past the due date` };
  }

  return (
    <Card tone="accent">
      <SegmentDial
        method="injection"
        segmentCount={weekCount}
        activeSegmentCount={weekCount}
        currentIndex={weekNumber - 1}
        {...getCenterTexts()}
      />
      <PictureCaption parts={[t`Last given ${lastDate}`, t`Due ${dueDate}`]} />
    </Card>
  );
}
