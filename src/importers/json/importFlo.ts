import type { Flow } from '@/domain/dayLog/dayLog';
import type { ImportedHistory } from '@/domain/transfer/importedHistory';
import { addNamedSymptom, addNote, addTemperature, expandDateRange } from '@/importers/commonValues';
import { HistoryBuilder } from '@/importers/HistoryBuilder';
import type { ImportOptions } from '@/importers/importOptions';
import { humanizeIdentifier, toKeyword } from '@/importers/keywords';
import { processInBatches } from '@/importers/processInBatches';
import { parseNumber } from '@/importers/scalarValues';

import { findFloEventValues } from './floEventValues';
import { isTrue, type JsonObject, toList, toObject, toText } from './jsonValues';

const FLOW_BY_INTENSITY: Record<number, Flow> = { 1: 'light', 2: 'medium', 3: 'heavy' };

/** Flo writes some objects as strings of JSON. Counts a malformed string as skipped. */
function readEmbeddedObject(builder: HistoryBuilder, value: unknown): JsonObject {
  if (typeof value !== 'string' || value.trim() === '') {
    return toObject(value);
  }
  try {
    return toObject(JSON.parse(value));
  } catch {
    builder.skipValue('invalidValue', value);
    return {};
  }
}

function getTimestamp(record: JsonObject): string {
  return toText(record.local_date) || toText(record.date);
}

function addCycle(builder: HistoryBuilder, cycle: JsonObject): void {
  const startDate = builder.readDate(toText(cycle.period_start_date));
  if (startDate === null) {
    return;
  }
  const endText = toText(cycle.period_end_date);
  const intensityByOffset = readEmbeddedObject(builder, cycle.period_intensity);
  expandDateRange(builder, startDate, endText === '' ? null : builder.readDate(endText)).forEach((date, offset) => {
    builder.addValues(date, {
      flow: FLOW_BY_INTENSITY[parseNumber(toText(intensityByOffset[offset]))] ?? 'unspecified',
    });
  });
  if (isTrue(cycle.pregnant)) {
    builder.setCycleInclusion(startDate, 'excluded');
  }
}

function addEvent(builder: HistoryBuilder, event: JsonObject): void {
  const date = builder.readDate(getTimestamp(event));
  if (date === null) {
    return;
  }
  const category = toKeyword(toText(event.category));
  const subcategory = toText(event.subcategory).replace('N/A', '');
  const { value, title } = readEmbeddedObject(builder, event.properties);
  const values = findFloEventValues(`${category}/${subcategory}`);

  if (values) {
    builder.addValues(date, values);
  } else if (category === 'temperature' && toKeyword(subcategory) === 'basal') {
    // Flo stores single-precision floats, such as 36.400001525878906.
    addTemperature(builder, date, typeof value === 'number' ? value.toFixed(2) : toText(value));
  } else if ((category === 'symptom' || category === 'mood') && subcategory !== '') {
    addNamedSymptom(builder, date, humanizeIdentifier(subcategory));
  } else if (category === 'medication' && toText(title) !== '') {
    builder.addValues(date, { medicationName: toText(title).trim() });
  } else {
    builder.skipValue('unsupportedType', humanizeIdentifier(subcategory || toText(event.category)));
  }
}

function addDatedNote(builder: HistoryBuilder, note: JsonObject): void {
  const date = builder.readDate(getTimestamp(note));
  if (date !== null) {
    addNote(builder, date, toText(note.text));
  }
}

function listUndeletedRecords(...lists: unknown[]): JsonObject[] {
  return lists
    .flatMap(toList)
    .map(toObject)
    .filter((record) => !isTrue(record.deleted));
}

export async function importFlo(root: JsonObject, { today, signal }: ImportOptions): Promise<ImportedHistory> {
  const builder = new HistoryBuilder(today);
  const data = toObject(root.operationalData);
  // The parent of the manual events differs between exports.
  const events = listUndeletedRecords(
    data.point_events_manual_v2,
    toObject(root.pointEventsManualData).point_events_manual_v2,
    data.repeatable_child_point_events,
  );
  await processInBatches(listUndeletedRecords(data.cycles), signal, (cycle) => addCycle(builder, cycle));
  await processInBatches(events, signal, (event) => addEvent(builder, event));
  await processInBatches(listUndeletedRecords(data.notes), signal, (note) => addDatedNote(builder, note));
  return builder.buildHistory('flo');
}
