import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import {
  buildContraceptionCourse,
  buildCycleHistory,
  buildCycles,
  buildDayLog,
  buildPeriod,
  buildPregnancy,
} from '@test/builders';

import { isAdAllowed } from './isAdAllowed';

const TODAY = '2027-05-12';
const LOSS = buildPregnancy({ gestationalStartDate: '2026-03-01', endDate: '2026-05-12' });
const PERIOD_AFTER_LOSS = [buildDayLog({ date: '2027-05-01', flow: 'medium', periodOverride: 'newPeriod' })];
const PILL_COURSE = buildContraceptionCourse({ startDate: TODAY });

function buildHomeState({ contraceptionEvents = [], dismissals = [], ...tables }) {
  const history = buildCycleHistory({ dayLogs: buildCycles([28, 28]), ...tables });
  const clock = { today: TODAY, now: Date.parse('2027-05-12T12:00+02:00'), timeZone: 'Europe/Berlin' };
  const [course] = history.contraceptionCourses;
  const courseLog = course && { course, events: contraceptionEvents };
  return { ...clock, history, analysis: analyzeCycles(history, TODAY), dismissals, courseLog };
}

test.each([
  ['with regular cycles', {}],
  ['in conceive mode', { profile: { mode: 'conceive' } }],
  ['a year and a day after a loss', { pregnancies: [{ ...LOSS, endDate: '2026-05-11' }], dayLogs: PERIOD_AFTER_LOSS }],
  [
    'after a health notice was dismissed',
    { dayLogs: buildPeriod('2027-05-01', 10), dismissals: [{ id: 'longBleeding:2027-05-01', date: TODAY }] },
  ],
  [
    'after the pill was taken',
    {
      contraceptionCourses: [PILL_COURSE],
      contraceptionEvents: [{ id: 'event', courseId: PILL_COURSE.id, date: TODAY, type: 'taken' }],
    },
  ],
])('an ad is allowed %s', (_description, tables) => {
  expect(isAdAllowed(buildHomeState(tables))).toBe(true);
});

test.each([
  ['in pregnancy mode', { profile: { mode: 'pregnancy' } }],
  ['in postpartum mode', { profile: { mode: 'postpartum' } }],
  ['in perimenopause mode', { profile: { mode: 'perimenopause' } }],
  ['a year after a loss', { pregnancies: [LOSS], dayLogs: PERIOD_AFTER_LOSS }],
  ['after a hidden loss', { pregnancies: [{ ...LOSS, isHidden: true }], dayLogs: PERIOD_AFTER_LOSS }],
  ['after a positive pregnancy test', { dayLogs: [buildDayLog({ date: '2027-02-01', pregnancyTest: 'positive' })] }],
  [
    'in the year after a birth',
    { babies: [{ id: 'a', name: '', birthDate: '2026-08-01' }], dayLogs: PERIOD_AFTER_LOSS },
  ],
  ['beside a health notice', { dayLogs: buildPeriod('2027-05-01', 10) }],
  ['beside an overdue pill', { contraceptionCourses: [PILL_COURSE] }],
  ['after the menopause marker', { profile: { menopauseMarkerDate: '2027-01-01' }, dayLogs: [] }],
])('no ad is allowed %s', (_description, tables) => {
  expect(isAdAllowed(buildHomeState(tables))).toBe(false);
});
