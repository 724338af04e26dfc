import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import {
  buildContraceptionCourse,
  buildCycleHistory,
  buildCycles,
  buildPregnancy,
  buildTemperatureRise,
  buildTemperatures,
} from '@test/builders';

import { buildTemperatureChart } from './buildTemperatureChart';
import { listChartPages } from './listChartPages';

/** The current cycle starts on 26 April. */
function buildCharts({ readings = [], cycleLengths = [28], today = '2027-05-15', ...tables }) {
  const history = buildCycleHistory({ dayLogs: [...buildCycles(cycleLengths), ...readings], ...tables });
  const analysis = analyzeCycles(history, today);
  return listChartPages(analysis.cycles, today).map((page) =>
    buildTemperatureChart(page, history.dayLogs, analysis, today),
  );
}

function getCycleDayRange({ days }) {
  return [days[0].cycleDay, days.at(-1).cycleDay];
}

describe('pages', () => {
  test('a completed cycle spans its length, and the current one ends today', () => {
    expect(buildCharts({}).map(getCycleDayRange)).toEqual([
      [1, 28],
      [1, 20],
    ]);
  });

  test('a new cycle spans 16 days', () => {
    expect(getCycleDayRange(buildCharts({ today: '2027-04-27' }).at(-1))).toEqual([1, 16]);
  });

  test('a 90-day cycle is split into overlapping pages of 40 days', () => {
    expect(
      buildCharts({ cycleLengths: [90] })
        .slice(0, -1)
        .map(getCycleDayRange),
    ).toEqual([
      [1, 40],
      [31, 70],
      [51, 90],
    ]);
  });
});

describe('readings', () => {
  test('a gap stays empty and a fever is disturbed', () => {
    const { days } = buildCharts({ readings: buildTemperatures('2027-04-26', [36_400, null, 38_200]) }).at(-1);

    expect(days.slice(0, 3).map((day) => day.reading)).toEqual([
      { millicelsius: 36_400, type: 'regular' },
      null,
      { millicelsius: 38_200, type: 'disturbed' },
    ]);
  });

  test('only readings above the cover line from the rise onward are raised', () => {
    const readings = [
      ...buildTemperatures('2027-04-26', [36_800]),
      ...buildTemperatureRise('2027-05-10'),
      ...buildTemperatures('2027-05-14', [36_400]),
    ];

    const raisedDays = buildCharts({ readings })
      .at(-1)
      .days.filter((day) => day.reading?.type === 'raised');

    expect(raisedDays.map((day) => day.date)).toEqual(['2027-05-11', '2027-05-12', '2027-05-13']);
  });

  test('a rise more than 12 cycles ago still confirms that ovulation', () => {
    const [chart] = buildCharts({ cycleLengths: Array(14).fill(28), readings: buildTemperatureRise('2026-04-15') });

    expect(chart.ovulation).toEqual({ date: '2026-04-15', evidence: 'temperature' });
  });
});

describe('the summary', () => {
  test.each([
    ['4 recent readings', '2027-05-12', 4, { status: 'needsReadings', missingReadingCount: 5 }],
    ['9 recent readings', '2027-05-07', 9, { status: 'awaitingRise' }],
    ['9 readings, of which 3 are recent', '2027-04-26', 9, { status: 'needsReadings', missingReadingCount: 6 }],
  ])('of a current cycle with %s', (_, startDate, readingCount, expectedSummary) => {
    const readings = buildTemperatures(startDate, Array(readingCount).fill(36_400));

    expect(buildCharts({ readings }).at(-1).summary).toEqual(expectedSummary);
  });

  test.each([
    [8, 'tooFewReadings'],
    [9, 'noRise'],
  ])('of a completed cycle with %i equal readings is %s', (readingCount, expectedStatus) => {
    const readings = buildTemperatures('2027-04-08', Array(readingCount).fill(36_400));

    expect(buildCharts({ readings })[0].summary.status).toBe(expectedStatus);
  });

  test('reports no rise for a cycle on hormones', () => {
    const contraceptionCourses = [buildContraceptionCourse({ startDate: '2027-03-29', endDate: '2027-04-20' })];

    const [chart] = buildCharts({ readings: buildTemperatureRise('2027-04-12'), contraceptionCourses });

    expect(chart.summary).toEqual({ status: 'hormones' });
  });

  test('does not report the rise of a pregnancy that has ended', () => {
    const pregnancies = [buildPregnancy({ gestationalStartDate: '2027-04-26', endDate: '2027-06-20' })];

    const charts = buildCharts({ readings: buildTemperatureRise('2027-05-10'), pregnancies, today: '2027-07-01' });

    expect(charts.at(-1).summary).toEqual({ status: 'paused' });
  });
});
