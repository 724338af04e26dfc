import type { ImportedHistory } from '@/domain/transfer/importedHistory';
import { addNote, addTemperature } from '@/importers/commonValues';
import { HistoryBuilder } from '@/importers/HistoryBuilder';
import type { ImportOptions } from '@/importers/importOptions';
import { processInBatches } from '@/importers/processInBatches';

import { addClueOption } from './addClueOption';
import { isTrue, type JsonObject, toList, toObject, toText } from './jsonValues';

function addDay(builder: HistoryBuilder, record: JsonObject): void {
  const { day, bbt, marks_excluded_cycle: isExcluded, cycle_exclusion_notes: note, ...categories } = record;
  const date = builder.readDate(toText(day));
  if (date === null) {
    return;
  }
  const reading = toObject(bbt);
  addTemperature(builder, date, toText(reading.temperature), isTrue(reading.is_questionable));
  addNote(builder, date, toText(note));
  if (isTrue(isExcluded)) {
    builder.setCycleInclusion(date, 'excluded');
  }
  // Sorting makes the result independent of the order of the keys in the file.
  for (const categoryName of Object.keys(categories).sort()) {
    toList(categories[categoryName]).forEach((option) => addClueOption(builder, date, categoryName, toText(option)));
  }
}

/** `days` is the `data` array of a `.cluedata` file. */
export async function importClueLegacy(days: unknown[], { today, signal }: ImportOptions): Promise<ImportedHistory> {
  const builder = new HistoryBuilder(today);
  await processInBatches(days, signal, (day) => addDay(builder, toObject(day)));
  return builder.buildHistory('clueLegacy');
}
