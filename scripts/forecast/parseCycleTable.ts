import Papa from 'papaparse';

const REQUIRED_COLUMNS = ['participant', 'cycle_number', 'cycle_length'];
const MISSING_VALUE_PATTERN = /^(|-|#?n\/?a|nan|null)$/i;
// A spreadsheet can write 28 as "28.0" or "28,00". Three zeros could be a thousands group, so they do not match.
const WHOLE_NUMBER_PATTERN = /^\d+([.,]00?)?$/;

/** `ovulationDay` is a cycle day: the first day of the period is 1. */
export type StudyCycle = { cycleNumber: number; lengthDays: number; ovulationDay: number | null };

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replaceAll(/[\s-]+/g, '_');
}

function parseRow(row: readonly string[], columns: readonly string[]): StudyCycle & { participant: string } {
  const location = `in the row "${row.join(',')}"`;
  if (row.slice(columns.length).some(Boolean)) {
    throw new RangeError(`a row must have at most ${columns.length} fields; received ${row.length} ${location}`);
  }

  function readText(column: string): string {
    return row[columns.indexOf(column)] ?? '';
  }

  function readPositiveInteger(column: string): number {
    const text = readText(column);
    const value = Number.parseInt(text, 10);
    if (!WHOLE_NUMBER_PATTERN.test(text) || value === 0) {
      throw new RangeError(`${column} must be a positive integer; received "${text}" ${location}`);
    }
    return value;
  }

  const participant = readText('participant');
  if (MISSING_VALUE_PATTERN.test(participant)) {
    throw new RangeError(`participant must not be empty ${location}`);
  }
  const cycleNumber = readPositiveInteger('cycle_number');
  const lengthDays = readPositiveInteger('cycle_length');
  const ovulationDay = MISSING_VALUE_PATTERN.test(readText('ovulation_day'))
    ? null
    : readPositiveInteger('ovulation_day');
  if (ovulationDay !== null && ovulationDay > lengthDays) {
    throw new RangeError(`ovulation_day must be at most cycle_length; received ${ovulationDay} ${location}`);
  }
  return { participant, cycleNumber, lengthDays, ovulationDay };
}

/** The cycles of each participant in `csvText`, in order of `cycle_number`. Throws a `RangeError` for invalid content. */
export function parseCycleTable(csvText: string): StudyCycle[][] {
  // Papa Parse assumes one kind of line ending per file.
  const normalizedText = csvText.normalize('NFKC').replaceAll(/\r\n?/g, '\n');
  const { data: rows } = Papa.parse<string[]>(normalizedText, {
    skipEmptyLines: 'greedy',
    transform: (text) => text.trim(),
  });
  const headerIndex = rows.findIndex((row) =>
    REQUIRED_COLUMNS.every((column) => row.map(normalizeColumnName).includes(column)),
  );
  const columns = rows[headerIndex]?.map(normalizeColumnName);
  if (!columns) {
    throw new RangeError(`the file must be UTF-8 CSV with the columns ${REQUIRED_COLUMNS.join(', ')}`);
  }

  const cyclesByParticipant = new Map<string, Map<number, StudyCycle>>();
  for (const row of rows.slice(headerIndex + 1)) {
    const { participant, ...cycle } = parseRow(row, columns);
    const cycleByNumber = cyclesByParticipant.get(participant) ?? new Map<number, StudyCycle>();
    if (cycleByNumber.has(cycle.cycleNumber)) {
      throw new RangeError(`cycle_number must be unique; participant ${participant} repeats ${cycle.cycleNumber}`);
    }
    cyclesByParticipant.set(participant, cycleByNumber.set(cycle.cycleNumber, cycle));
  }
  if (cyclesByParticipant.size === 0) {
    throw new RangeError('the file must have at least 1 row below its header; received 0');
  }
  return [...cyclesByParticipant.values()].map((cycleByNumber) =>
    [...cycleByNumber.values()].sort((first, second) => first.cycleNumber - second.cycleNumber),
  );
}
