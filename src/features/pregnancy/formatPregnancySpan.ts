import type { EndedPregnancy } from '@/domain/pregnancy/pregnancy';
import type { Formats } from '@/i18n/createFormats';

/** "March 2025 – December 2025". */
export function formatPregnancySpan({ formatDate, formatDateTitle }: Formats, pregnancy: EndedPregnancy): string {
  return `${formatDateTitle(pregnancy.gestationalStartDate, 'monthWithYear')} – ${formatDate(pregnancy.endDate, 'monthWithYear')}`;
}
