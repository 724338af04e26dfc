import type { DateOrder, ImportOptions } from '@/importers/importOptions';
import { type AmbiguousDate, ImportRefusalError } from '@/importers/ImportRefusal';
import { processInBatches } from '@/importers/processInBatches';

import { parseDateCell } from './parseDateCell';

/** One cell that is valid in only one order decides for the file. Refuses instead of guessing. */
export async function detectDateOrder(cells: readonly string[], options: ImportOptions): Promise<DateOrder> {
  const evidence: { dayFirstText?: string; monthFirstText?: string; example?: AmbiguousDate } = {};
  await processInBatches(cells, options.signal, (text) => {
    const dayFirst = parseDateCell(text, 'dayFirst');
    const monthFirst = parseDateCell(text, 'monthFirst');
    if (dayFirst === monthFirst) {
      return;
    }
    if (monthFirst === null) {
      evidence.dayFirstText ??= text;
    } else if (dayFirst === null) {
      evidence.monthFirstText ??= text;
    } else {
      evidence.example ??= { text, dayFirst, monthFirst };
    }
  });

  const { dayFirstText, monthFirstText, example } = evidence;
  if (dayFirstText && monthFirstText) {
    throw new ImportRefusalError({ reason: 'mixedDateOrder', dayFirstText, monthFirstText });
  }
  if (dayFirstText || monthFirstText) {
    return dayFirstText ? 'dayFirst' : 'monthFirst';
  }
  if (example && !options.dateOrder) {
    throw new ImportRefusalError({ reason: 'ambiguousDateOrder', example });
  }
  return options.dateOrder ?? 'dayFirst';
}
