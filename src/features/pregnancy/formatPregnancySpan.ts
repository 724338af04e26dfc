import { getYear } from '@/domain/dates/months';
import type { EndedPregnancy } from '@/domain/pregnancy/pregnancy';
import type { Formats } from '@/i18n/createFormats';

/** "Mar 2025 – Dec 2025". */
export function formatPregnancySpan(
  { formatDateTitle }: Formats,
  { gestationalStartDate, endDate }: EndedPregnancy,
): string {
  return [gestationalStartDate, endDate]
    .map((date) => `${formatDateTitle(date, 'monthShort')}\u00A0${getYear(date)}`)
    .join(' – ');
}
