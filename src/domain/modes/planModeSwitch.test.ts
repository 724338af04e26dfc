import { buildContraceptionCourse, buildCycleHistory, buildPregnancy } from '@test/builders';

import { planModeSwitch } from './planModeSwitch';

const PREGNANCY = buildPregnancy({ gestationalStartDate: '2026-08-01' });
const BIRTH = { ...PREGNANCY, endDate: '2027-05-01', hasEndedInBirth: true };
const COURSE = buildContraceptionCourse({ startDate: '2027-01-01' });

function planSwitch(nextMode, tables) {
  return planModeSwitch(buildCycleHistory(tables), nextMode, '2027-05-12');
}

function buildBabies(birthDate) {
  return [{ id: 'baby', name: 'Baby A', birthDate }];
}

test.each([
  ['conceive', 'with no history', 'saveMode', {}],
  ['pregnancy', 'with no pregnancy', 'setUpPregnancy', {}],
  ['pregnancy', 'after an ended pregnancy', 'setUpPregnancy', { pregnancies: [BIRTH] }],
  ['pregnancy', 'with an ongoing pregnancy', 'saveMode', { pregnancies: [PREGNANCY] }],
  ['cycle', 'from an ongoing pregnancy', 'endPregnancy', { profile: { mode: 'pregnancy' }, pregnancies: [PREGNANCY] }],
  [
    'postpartum',
    'from an ongoing pregnancy',
    'endPregnancy',
    { profile: { mode: 'pregnancy' }, pregnancies: [PREGNANCY] },
  ],
  ['cycle', 'from pregnancy mode with no pregnancy', 'saveMode', { profile: { mode: 'pregnancy' } }],
  ['postpartum', 'with no baby', 'setUpBaby', {}],
  ['postpartum', 'with a baby of 24 months', 'saveMode', { babies: buildBabies('2025-05-12') }],
  ['postpartum', 'with a baby over 24 months', 'setUpBaby', { babies: buildBabies('2025-05-11') }],
  [
    'postpartum',
    'with only an older sibling',
    'setUpBaby',
    { babies: buildBabies('2026-01-01'), pregnancies: [BIRTH] },
  ],
])('the step into %s mode %s is %s', (nextMode, _, expectedStep, tables) => {
  expect(planSwitch(nextMode, tables).step).toBe(expectedStep);
});

test.each(['conceive', 'pregnancy'])('an active course conflicts with %s mode', (nextMode) => {
  expect(planSwitch(nextMode, { contraceptionCourses: [COURSE] }).conflictingCourse).toBe(COURSE);
});

test.each(['cycle', 'postpartum', 'perimenopause'])('an active course does not conflict with %s mode', (nextMode) => {
  expect(planSwitch(nextMode, { contraceptionCourses: [COURSE] }).conflictingCourse).toBeUndefined();
});

test('a course that ended today does not conflict', () => {
  const contraceptionCourses = [{ ...COURSE, endDate: '2027-05-12' }];

  expect(planSwitch('conceive', { contraceptionCourses }).conflictingCourse).toBeUndefined();
});

test('a course that starts later conflicts with conceive mode', () => {
  const plannedCourse = { ...COURSE, startDate: '2027-05-20' };

  expect(planSwitch('conceive', { contraceptionCourses: [plannedCourse] }).conflictingCourse).toBe(plannedCourse);
});
