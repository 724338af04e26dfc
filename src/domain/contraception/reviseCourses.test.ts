import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { buildCycleHistory, buildCycles, buildPeriods } from '@test/builders';
import { buildCourseLog } from '@test/reminderBuilders';

import { createCourseDraft, getDefaultRegimen, setPackStartDate, setStartDate, toCourseDraft } from './courseDraft';
import { getPackDay } from './packSchedule';
import { reviseCourses, stopCourse } from './reviseCourses';

const TODAY = '2027-07-10';
const LOG = buildCourseLog({ id: 'stored' }, { '2027-06-02': 'taken', '2027-06-30': 'taken' });
const STORED_DRAFT = toCourseDraft(LOG.course, TODAY);

function buildNewDraft(method) {
  return createCourseDraft({ id: 'new', method, today: TODAY, timeZone: 'Europe/Berlin' });
}

function saveDraft(draft, { course, events } = LOG) {
  return reviseCourses({ draft, courses: [course], events, successorId: 'successor' });
}

test('a progestin-only pill defaults to no break', () => {
  expect(getDefaultRegimen('progestinOnly').breakDayCount).toBe(0);
});

test('a new method ends the ongoing one on the day it starts', () => {
  expect(saveDraft(setPackStartDate(buildNewDraft('ring'), '2027-07-05')).courses).toMatchObject([
    { id: 'stored', endDate: '2027-07-05' },
    { id: 'new', startDate: '2027-07-05' },
  ]);
});

test('a new method replaces one that was entered today and never logged', () => {
  const mistakenLog = buildCourseLog({ id: 'stored', startDate: TODAY, trackingStartDate: TODAY });
  expect(saveDraft(setStartDate(buildNewDraft('copperIud'), '2025-01-01'), mistakenLog).deletedCourseIds).toEqual([
    'stored',
  ]);
});

test.each([
  ['overlap', 'startDate', { ...buildNewDraft('implant'), startDate: '2027-05-31' }],
  ['endBeforeStart', 'endDate', { ...LOG.course, endDate: '2027-05-31' }],
  ['dateBeforeInsertion', 'checkDate', { ...buildNewDraft('implant'), checkDate: TODAY }],
  ['dateBeforeInsertion', 'replacementDate', { ...buildNewDraft('implant'), replacementDate: TODAY }],
  [
    'checkAfterReplacement',
    'checkDate',
    { ...buildNewDraft('implant'), checkDate: '2031-01-01', replacementDate: '2030-01-01' },
  ],
])('invalid dates give the error %s on %s', (type, field, draft) => {
  expect(saveDraft(draft)).toEqual({ status: 'invalid', error: { type, field } });
});

test('an end date inside a later course gives the error overlap on endDate', () => {
  const earlierCourse = { ...LOG.course, id: 'earlier', startDate: '2027-01-01', endDate: '2027-06-01' };
  const draft = { ...earlierCourse, endDate: '2027-06-02' };
  const result = reviseCourses({ draft, courses: [earlierCourse, LOG.course], events: [], successorId: 'successor' });
  expect(result.error).toEqual({ type: 'overlap', field: 'endDate' });
});

test('the start of an ended course can move past its checkup', () => {
  const log = buildCourseLog({ method: 'implant', checkDate: '2027-06-10', endDate: '2027-07-01' });
  expect(saveDraft({ ...log.course, startDate: '2027-06-20' }, log).status).toBe('valid');
});

test('moving the start date back keeps the dates of logged packs', () => {
  const [course] = saveDraft(setStartDate(STORED_DRAFT, '2025-01-01')).courses;
  expect(getPackDay(course, '2027-06-02').dayNumber).toBe(2);
});

test('correcting the start of the current pack renumbers today', () => {
  const [course] = saveDraft(setPackStartDate(STORED_DRAFT, '2027-07-01')).courses;
  expect(getPackDay(course, TODAY).dayNumber).toBe(10);
});

test('a lifetime in whole years moves with the insertion date', () => {
  const draft = { ...buildNewDraft('hormonalIud'), replacementDate: '2032-07-10' };
  expect(setStartDate(draft, '2026-02-03').replacementDate).toBe('2031-02-03');
});

describe('a change of regimen', () => {
  const draft = { ...STORED_DRAFT, pill: { type: 'combined', activeDayCount: 84, breakDayCount: 7 } };

  test('applies from the current pack', () => {
    expect(saveDraft(draft).courses).toMatchObject([
      { id: 'stored', endDate: '2027-06-29', pill: { activeDayCount: 21 } },
      { id: 'successor', startDate: '2027-06-29', pill: { activeDayCount: 84 } },
    ]);
  });

  test('moves the events of the current pack to the new course', () => {
    expect(saveDraft(draft).events).toMatchObject([{ date: '2027-06-30', courseId: 'successor' }]);
  });

  test('edits the whole course when no earlier pack has events', () => {
    expect(saveDraft(draft, { ...LOG, events: [] }).courses).toHaveLength(1);
  });
});

test('stopping a course before its first day deletes it', () => {
  expect(stopCourse(buildCourseLog({ id: 'stored' }), '2027-05-30').deletedCourseIds).toEqual(['stored']);
});

describe('after six natural cycles of 32 days, six pill packs and stopping', () => {
  const { courses } = stopCourse(buildCourseLog(), '2027-11-16');
  const withdrawalBleeds = buildPeriods(
    '2027-06-24',
    '2027-07-22',
    '2027-08-19',
    '2027-09-16',
    '2027-10-14',
    '2027-11-11',
  );
  const dayLogs = [
    ...buildCycles([32, 32, 32, 32, 32, 32], '2027-06-01'),
    ...withdrawalBleeds,
    ...buildPeriods('2027-12-15'),
  ];
  const history = buildCycleHistory({ dayLogs, contraceptionCourses: courses });

  test('predictions wait for a period', () => {
    expect(analyzeCycles(history, '2027-12-01').pauseReason).toBe('afterHormones');
  });

  test('confidence is low after the first period', () => {
    expect(analyzeCycles(history, '2027-12-25')).toMatchObject({ status: 'current', confidence: 'low' });
  });

  test('the cycles on the pill are out of the statistics', () => {
    expect(analyzeCycles(history, '2027-12-25')).toMatchObject({ usualLengthDays: 32, eligibleCycleCount: 6 });
  });
});
