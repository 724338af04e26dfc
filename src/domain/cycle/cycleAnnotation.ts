import { z } from 'zod';

import { addDays, type LocalDate, localDateSchema } from '@/domain/dates/localDate';

/** `date` is the start of the annotated cycle at the time of the first annotation. */
export const cycleAnnotationSchema = z.strictObject({
  date: localDateSchema,
  inclusion: z.enum(['excluded', 'included']).optional(),
  isReviewSeen: z.boolean().optional(),
  /** Only a period that the user confirms ends this cycle. Set when a pregnancy within it is deleted. */
  isAwaitingPeriod: z.boolean().optional(),
});

export type CycleAnnotation = z.infer<typeof cycleAnnotationSchema>;

// An annotation stays with its cycle when an edit moves the start earlier, or at most this many days later.
const MAXIMUM_START_DELAY_DAYS = 7;

/** Maps cycle start dates to annotations. Both arguments must be in ascending date order. */
export function matchAnnotations(
  startDates: readonly LocalDate[],
  annotations: readonly CycleAnnotation[],
): Map<LocalDate, CycleAnnotation> {
  const startDateSet = new Set(startDates);
  const annotationByStartDate = new Map<LocalDate, CycleAnnotation>();
  for (const annotation of annotations) {
    const startDate = startDateSet.has(annotation.date) ? annotation.date : findMovedStart(startDates, annotation.date);
    if (startDate !== undefined) {
      annotationByStartDate.set(startDate, { ...annotationByStartDate.get(startDate), ...annotation });
    }
  }
  return annotationByStartDate;
}

function findMovedStart(startDates: readonly LocalDate[], annotationDate: LocalDate): LocalDate | undefined {
  const latestStartDate = addDays(annotationDate, MAXIMUM_START_DELAY_DAYS);
  return startDates.findLast((startDate) => startDate <= latestStartDate);
}
