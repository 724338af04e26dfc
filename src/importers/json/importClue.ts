import type { ImportedHistory } from '@/domain/transfer/importedHistory';
import { addNote, addTemperature } from '@/importers/commonValues';
import { HistoryBuilder } from '@/importers/HistoryBuilder';
import type { ImportOptions } from '@/importers/importOptions';
import { toKeyword } from '@/importers/keywords';
import { processInBatches } from '@/importers/processInBatches';

import { addClueOption } from './addClueOption';
import { isTrue, type JsonObject, toList, toObject, toText } from './jsonValues';

/** The content of `measurements.json` and of `cycle_attributes.json`. */
type ClueExport = { measurements: unknown[]; cycleAttributes: unknown[] };

function addMeasurement(builder: HistoryBuilder, measurement: JsonObject): void {
  const date = builder.readDate(toText(measurement.date));
  if (date === null) {
    return;
  }
  const type = toText(measurement.type);
  const typeKeyword = toKeyword(type);
  for (const value of toList(measurement.value ?? {}).map(toObject)) {
    if (typeKeyword === 'bbt' && 'celsius' in value) {
      addTemperature(builder, date, toText(value.celsius), isTrue(value.excluded));
    } else if (typeKeyword === 'notes' && 'text' in value) {
      addNote(builder, date, toText(value.text));
    } else {
      addClueOption(builder, date, type, toText(value.option));
    }
  }
}

export async function importClue(content: ClueExport, { today, signal }: ImportOptions): Promise<ImportedHistory> {
  const builder = new HistoryBuilder(today);
  await processInBatches(content.measurements, signal, (measurement) => addMeasurement(builder, toObject(measurement)));
  for (const cycle of content.cycleAttributes.map(toObject)) {
    const startDate = builder.readDate(toText(cycle.startDate));
    if (startDate === null) {
      continue;
    }
    addNote(builder, startDate, toText(cycle.note));
    if (isTrue(cycle.excluded)) {
      builder.setCycleInclusion(startDate, 'excluded');
    }
  }
  return builder.buildHistory('clue');
}
