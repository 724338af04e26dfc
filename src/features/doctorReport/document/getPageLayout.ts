import type { PageLayout } from '@/services/PdfExporter';

// The regions whose paper size is US Letter in the Unicode CLDR.
const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

const LETTER_LAYOUT: PageLayout = { widthPoints: 612, heightPoints: 792, marginPoints: 40 };
const A4_LAYOUT: PageLayout = { widthPoints: 595, heightPoints: 842, marginPoints: 40 };

export function getPageLayout(regionCode: string | null): PageLayout {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER_LAYOUT : A4_LAYOUT;
}
