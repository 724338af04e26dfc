import { planImport } from './planImport';

const date = '2027-03-01';

function planDay(storedValues, importedValues) {
  return planImport(
    { dayLogs: [{ date, ...storedValues }], cycleAnnotations: [] },
    { dayLogs: [{ date, ...importedValues }], cycleAnnotations: [] },
  );
}

function planExclusion(storedAnnotation) {
  return planImport(
    { dayLogs: [], cycleAnnotations: [storedAnnotation] },
    { dayLogs: [], cycleAnnotations: [{ date, inclusion: 'excluded' }] },
  );
}

test.each([
  ['a blank field is filled', { flow: 'light' }, { mood: 'sad' }, { flow: 'light', mood: 'sad' }],
  ['symptoms are united', { symptoms: ['acne'] }, { symptoms: ['cramps', 'acne'] }, { symptoms: ['acne', 'cramps'] }],
  ['bleeding of unknown amount receives its amount', { flow: 'unspecified' }, { flow: 'heavy' }, { flow: 'heavy' }],
])('%s', (_title, storedValues, importedValues, expectedValues) => {
  expect(planDay(storedValues, importedValues)).toEqual({
    dayLogUpdates: [{ record: { date, ...expectedValues }, previousRecord: { date, ...storedValues } }],
    annotationUpdates: [],
    conflictDates: [],
    changedDayCount: 1,
  });
});

test.each([
  [{ flow: 'light' }, { flow: 'heavy' }],
  [{ flow: 'none' }, { flow: 'unspecified' }],
  [{ flow: 'unspecified' }, { flow: 'spotting' }],
  [{ pain: 0 }, { pain: 5 }],
  [{ hadIntercourse: false }, { hadIntercourse: true }],
  [{ flow: 'light' }, { flow: 'light', periodOverride: 'notPeriod' }],
  [{ temperatureMillicelsius: 36_400 }, { temperatureMillicelsius: 37_900, isTemperatureDisturbed: true }],
  [{ medicationName: 'Iron' }, { medicationName: 'Ibuprofen', medicationDose: '400 mg' }],
])('the stored %j is kept against %j, as a conflict', (storedValues, importedValues) => {
  expect(planDay(storedValues, importedValues)).toMatchObject({ dayLogUpdates: [], conflictDates: [date] });
});

test.each([
  [
    { flow: 'heavy', symptoms: ['acne'] },
    { flow: 'heavy', symptoms: ['acne'] },
  ],
  [{ flow: 'heavy' }, { flow: 'unspecified' }],
])('the stored %j already agrees with %j', (storedValues, importedValues) => {
  expect(planDay(storedValues, importedValues)).toMatchObject({ changedDayCount: 0, conflictDates: [] });
});

test('an imported exclusion keeps the other fields of a stored annotation', () => {
  expect(planExclusion({ date, isReviewSeen: true }).annotationUpdates[0].record).toEqual({
    date,
    isReviewSeen: true,
    inclusion: 'excluded',
  });
});

test.each(['2027-03-01', '2027-02-28'])('a cycle with a stored inclusion on %s is not excluded', (storedDate) => {
  expect(planExclusion({ date: storedDate, inclusion: 'included' }).annotationUpdates).toEqual([]);
});
