import fc from 'fast-check';

import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { getDaysBetween } from '@/domain/dates/localDate';
import { buildContraceptionCourse, buildCycleHistory, buildCycles } from '@test/builders';

import { buildTrackRecord } from './buildTrackRecord';

function replayCycles(cycleLengths, fields) {
  const history = buildCycleHistory({ dayLogs: buildCycles(cycleLengths), ...fields });
  return buildTrackRecord(analyzeCycles(history, '2027-05-12').cycles, 28);
}

test('each start is compared with the forecast from earlier cycles, newest first', () => {
  expect(replayCycles([32, 32, 30])).toEqual([
    { startDate: '2027-04-26', errorDays: -2, marginDays: 3 },
    { startDate: '2027-03-27', errorDays: 4, marginDays: 5 },
    { startDate: '2027-02-23', errorDays: 4, marginDays: 5 },
  ]);
});

test('the replay equals the forecast that the app showed on the first day of the cycle', () => {
  const cycleLengthsArbitrary = fc.array(fc.integer({ min: 12, max: 95 }), { minLength: 1, maxLength: 16 });
  fc.assert(
    fc.property(cycleLengthsArbitrary, (cycleLengths) => {
      const history = buildCycleHistory({ dayLogs: buildCycles(cycleLengths) });
      const { cycles } = analyzeCycles(history, '2027-05-12');
      const [prediction] = analyzeCycles(history, cycles.at(-2).startDate).predictions;
      expect(buildTrackRecord(cycles, 28)[0]).toEqual({
        startDate: '2027-04-26',
        errorDays: getDaysBetween(prediction.startDate, '2027-04-26'),
        marginDays: prediction.marginDays,
      });
    }),
    { seed: 1 },
  );
});

test('at most 12 cycles are replayed', () => {
  expect(replayCycles(Array(20).fill(28))).toHaveLength(12);
});

test('a probable missed period still counts as an error', () => {
  expect(replayCycles([28, 28, 28, 56])[0].errorDays).toBe(28);
});

test.each([
  ['that the user excluded', { cycleAnnotations: [{ date: '2027-03-29', inclusion: 'excluded' }] }],
  ['on hormones', { contraceptionCourses: [buildContraceptionCourse({ method: 'implant', startDate: '2027-04-01' })] }],
])('a cycle %s is not scored', (_, fields) => {
  expect(replayCycles([28, 28], fields).map(({ startDate }) => startDate)).toEqual(['2027-03-29']);
});
