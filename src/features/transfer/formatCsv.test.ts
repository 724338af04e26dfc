import fc from 'fast-check';

import { addDays } from '@/domain/dates/localDate';
import { dayLogSchema, FLOWS, MOODS, MUCUS_TYPES, TEST_RESULTS } from '@/domain/dayLog/dayLog';
import { BUILT_IN_SYMPTOMS } from '@/domain/dayLog/symptoms';
import { buildDayLogRows } from '@/domain/transfer/buildDayLogRows';
import { importContent } from '@test/importFiles';

import { formatCsv } from './formatCsv';

const text = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...'=+-@\'",;|\\ \t\r\n\u00A0\uFEFFa1'), weight: 4 },
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  minLength: 1,
  maxLength: 8,
});

const FIELD_ARBITRARIES = {
  flow: fc.constantFrom(...FLOWS),
  periodOverride: fc.constantFrom('newPeriod', 'notPeriod'),
  symptoms: fc.uniqueArray(
    fc.oneof(
      fc.constantFrom(...BUILT_IN_SYMPTOMS),
      text.map((name) => `custom:${name}`),
    ),
    { minLength: 1 },
  ),
  mood: fc.constantFrom(...MOODS),
  energy: fc.integer({ min: 1, max: 5 }),
  pain: fc.nat(10),
  medicationName: text,
  medicationDose: text,
  mucus: fc.constantFrom(...MUCUS_TYPES),
  temperatureMillicelsius: fc.integer({ min: 34_000, max: 42_000 }),
  isTemperatureDisturbed: fc.boolean(),
  ovulationTest: fc.constantFrom(...TEST_RESULTS),
  pregnancyTest: fc.constantFrom(...TEST_RESULTS),
  hadIntercourse: fc.boolean(),
  hotFlashCount: fc.nat(99),
  sleepQuality: fc.integer({ min: 1, max: 5 }),
  tookHormoneTherapy: fc.boolean(),
  note: text,
};

function assignDates(records) {
  return records.map((record, index) => ({ date: addDays('2027-01-01', index), ...record }));
}

const recordsArbitrary = fc.record({
  dayLogs: fc
    .array(
      fc.record(FIELD_ARBITRARIES, { requiredKeys: [] }).filter((values) => Object.keys(values).length > 0),
      { minLength: 1 },
    )
    .map(assignDates),
  cycleAnnotations: fc.array(fc.record({ inclusion: fc.constantFrom('excluded', 'included') })).map(assignDates),
});

test('the round trip generates every day log field', () => {
  expect(['date', ...Object.keys(FIELD_ARBITRARIES)].sort()).toEqual(Object.keys(dayLogSchema.shape).sort());
});

test('exporting and importing day logs is lossless', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      expect(await importContent(formatCsv(buildDayLogRows(records)))).toEqual({
        ...records,
        format: 'dayLogCsv',
        skippedGroups: [],
        ignoredColumnNames: [],
      });
    }),
    { seed: 20_270_512, numRuns: 300 },
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t1', '=1\n2', "'=1"])('the cell %j is written as text', (cell) => {
  expect(formatCsv([[cell]])).toBe(`\uFEFF"'${cell}"\r\n`);
});

test.each(['a;=1+1', 'a\t=1+1'])(
  'the cell %j is quoted, because it contains the delimiter of another region',
  (cell) => {
    expect(formatCsv([[cell]])).toBe(`\uFEFF"${cell}"\r\n`);
  },
);
