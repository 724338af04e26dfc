import fc from 'fast-check';

import { addDays } from '@/domain/dates/localDate';
import { FLOWS } from '@/domain/dayLog/dayLog';
import { buildCycleHistory, buildCycles, buildDayLog, buildPeriods } from '@test/builders';

import { analyzeCycles } from './analyzeCycles';

/** The last period starts on 26 April 2027. */
function analyzeLengths(cycleLengths, { today = '2027-05-12', ...history } = {}) {
  return analyzeCycles(buildCycleHistory({ dayLogs: buildCycles(cycleLengths), ...history }), today);
}

function listMissedLengths(cycleLengths) {
  return analyzeLengths(cycleLengths)
    .cycles.filter((cycle) => cycle.exclusionReason === 'probableMissedPeriod')
    .map((cycle) => cycle.lengthDays);
}

describe.each([
  { lengths: [28, 28], usual: 28, confidence: 'low', margins: [3, 5, 6], missed: [], hasWindow: true },
  {
    lengths: [28, 27, 29, 28, 27, 30, 28, 28],
    usual: 28,
    confidence: 'high',
    margins: [2, 3, 4],
    missed: [],
    hasWindow: true,
  },
  {
    lengths: [28, 28, 56, 28, 28, 28],
    usual: 28,
    confidence: 'medium',
    margins: [2, 3, 4],
    missed: [56],
    hasWindow: true,
  },
  { lengths: [21, 50, 28, 45, 24, 38], usual: 33, confidence: 'low', margins: [13], missed: [], hasWindow: false },
  { lengths: [62, 70, 65], usual: 65, confidence: 'low', margins: [4], missed: [], hasWindow: false },
  {
    lengths: [35, 75, 34, 90, 36, 110, 35],
    usual: 55.5,
    confidence: 'low',
    margins: [36],
    missed: [],
    hasWindow: false,
  },
  {
    lengths: [31, 31, 62, 31, 62, 31],
    usual: 31,
    confidence: 'medium',
    margins: [2],
    missed: [62, 62],
    hasWindow: true,
  },
])('cycles of $lengths', ({ lengths, usual, confidence, margins, missed, hasWindow }) => {
  test(`have a usual length of ${usual}`, () => {
    expect(analyzeLengths(lengths).usualLengthDays).toBe(usual);
  });

  test(`have ${confidence} confidence`, () => {
    expect(analyzeLengths(lengths).confidence).toBe(confidence);
  });

  test(`have margins of ${margins}`, () => {
    expect(
      analyzeLengths(lengths)
        .predictions.slice(0, margins.length)
        .map((prediction) => prediction.marginDays),
    ).toEqual(margins);
  });

  test(`have ${missed.length} probable missed periods`, () => {
    expect(listMissedLengths(lengths)).toEqual(missed);
  });

  test(`have ${hasWindow ? 'a' : 'no'} fertile window`, () => {
    expect(analyzeLengths(lengths).predictions[0].fertileWindow !== null).toBe(hasWindow);
  });
});

describe('predictions', () => {
  test('the next period follows the last start by the usual length', () => {
    expect(analyzeLengths([28, 28]).predictions[0].startDate).toBe('2027-05-24');
  });

  test('the fertile window runs from 5 days before ovulation to 1 day after', () => {
    expect(analyzeLengths([28, 28]).predictions[0].fertileWindow).toEqual({
      startDate: '2027-05-05',
      endDate: '2027-05-11',
    });
  });

  test('the profile length applies until 2 cycles exist', () => {
    expect(analyzeLengths([24], { profile: { usualCycleLengthDays: 32 } }).usualLengthDays).toBe(32);
  });

  test('the median is not rounded before it is multiplied', () => {
    expect(analyzeLengths([28, 29]).predictions[1].startDate).toBe('2027-06-22');
  });

  test('every period that starts within 12 months is predicted', () => {
    expect(analyzeLengths([28, 28]).predictions.at(-1).startDate).toBe('2028-04-24');
  });

  test('a margin over half a cycle is a rough guess', () => {
    expect(analyzeLengths([35, 75, 34, 90, 36, 110, 35]).predictions[0].isRoughGuess).toBe(true);
  });

  test('the setting hides the fertile window', () => {
    expect(
      analyzeLengths([28, 28], { profile: { isFertileWindowHidden: true } }).predictions[0].fertileWindow,
    ).toBeNull();
  });
});

describe('eligibility', () => {
  test.each([
    [14, 'tooShort'],
    [15, null],
    [60, null],
    [61, 'tooLong'],
  ])('a cycle of %i days has the exclusion reason %s', (lengthDays, expectedReason) => {
    expect(analyzeLengths([lengthDays]).cycles[0].exclusionReason).toBe(expectedReason);
  });

  test('an excluded cycle is left out of the usual length', () => {
    expect(
      analyzeLengths([26, 28, 40], { cycleAnnotations: [{ date: '2027-03-17', inclusion: 'excluded' }] })
        .usualLengthDays,
    ).toBe(27);
  });

  test('an included probable missed period counts', () => {
    expect(
      analyzeLengths([28, 28, 28, 56], { cycleAnnotations: [{ date: '2027-03-01', inclusion: 'included' }] })
        .eligibleCycleCount,
    ).toBe(4);
  });

  test.each(['2027-03-26', '2027-04-01'])(
    'an exclusion dated 29 March survives moving the start to %s',
    (startDate) => {
      const history = buildCycleHistory({
        dayLogs: buildPeriods('2027-03-01', startDate, '2027-04-26'),
        cycleAnnotations: [{ date: '2027-03-29', inclusion: 'excluded' }],
      });

      expect(analyzeCycles(history, '2027-05-12').cycles.map((cycle) => cycle.exclusionReason)).toEqual([
        null,
        'excludedByUser',
        null,
      ]);
    },
  );
});

describe('status, with a period expected on 24 May ± 3 days', () => {
  test.each([
    ['2027-05-23', 'current'],
    ['2027-05-24', 'due'],
    ['2027-05-27', 'due'],
    ['2027-05-28', 'late'],
    ['2027-07-22', 'late'],
    ['2027-07-23', 'stale'],
  ])('on %s it is %s', (today, expectedStatus) => {
    expect(analyzeLengths([28, 28], { today }).status).toBe(expectedStatus);
  });

  test('a late period keeps its date and withdraws later predictions', () => {
    expect(
      analyzeLengths([28, 28], { today: '2027-06-05' }).predictions.map((prediction) => prediction.startDate),
    ).toEqual(['2027-05-24']);
  });

  test('a stale log has low confidence', () => {
    expect(analyzeLengths([28, 28, 28, 28, 28, 28], { today: '2027-08-01' }).confidence).toBe('low');
  });

  test('a period is due inside its margin in perimenopause', () => {
    expect(analyzeLengths([28, 28], { today: '2027-05-25', profile: { mode: 'perimenopause' } }).status).toBe('due');
  });

  test('a period is never late in perimenopause', () => {
    expect(analyzeLengths([28, 28], { today: '2027-08-01', profile: { mode: 'perimenopause' } }).status).toBe(
      'current',
    );
  });
});

describe('for any logged flow', () => {
  const dayLogArbitrary = fc
    .tuple(fc.integer({ min: -700, max: 0 }), fc.constantFrom(...FLOWS))
    .map(([offsetDays, flow]) => buildDayLog({ date: addDays('2027-05-12', offsetDays), flow }));
  const analysisArbitrary = fc
    .array(dayLogArbitrary, { maxLength: 80, size: 'max' })
    .map((dayLogs) => analyzeCycles(buildCycleHistory({ dayLogs }), '2027-05-12'));

  test('no cycle is shorter than 10 days', () => {
    fc.assert(
      fc.property(analysisArbitrary, ({ cycles }) =>
        expect(cycles.slice(0, -1).filter((cycle) => cycle.lengthDays < 10)).toEqual([]),
      ),
      { seed: 1 },
    );
  });

  test('margins never shrink with distance', () => {
    const property = fc.property(analysisArbitrary, ({ predictions }) => {
      const margins = predictions.map((prediction) => prediction.marginDays);
      expect(margins).toEqual(margins.toSorted((first, second) => first - second));
    });
    fc.assert(property, { seed: 2 });
  });
});
