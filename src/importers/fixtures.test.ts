import { CLUE_ARCHIVE_PASSWORD, importContent, readImportFixture } from '@test/importFiles';

const CLUE_HISTORY = {
  format: 'clue',
  dayLogs: [
    {
      date: '2027-03-01',
      flow: 'medium',
      symptoms: ['cramps', 'custom:Pain: leg', 'moodSwings'],
      mood: 'sad',
      energy: 1,
    },
    { date: '2027-03-02', flow: 'heavy', medicationName: 'Painkiller', note: 'Left the café early' },
    { date: '2027-03-09', temperatureMillicelsius: 36_410 },
    {
      date: '2027-03-14',
      flow: 'spotting',
      symptoms: ['custom:Itchy skin'],
      temperatureMillicelsius: 37_200,
      isTemperatureDisturbed: true,
      mucus: 'eggWhite',
      ovulationTest: 'positive',
      hadIntercourse: true,
    },
    { date: '2027-03-29', flow: 'light' },
  ],
  cycleAnnotations: [],
  skippedGroups: [
    { reason: 'futureBleeding', count: 1, examples: [] },
    { reason: 'extraValue', count: 1, examples: [] },
    { reason: 'unsupportedType', count: 1, examples: ['Weight'] },
  ],
  ignoredColumnNames: [],
};

test('imports the extracted JSON of Clue', async () => {
  expect(await importContent(readImportFixture('clue-measurements.json'))).toEqual(CLUE_HISTORY);
});

test('imports the encrypted archive of Clue, with its cycle notes and exclusions', async () => {
  const [firstDayLog, ...otherDayLogs] = CLUE_HISTORY.dayLogs;

  expect(await importContent(readImportFixture('clue.zip'), { password: CLUE_ARCHIVE_PASSWORD })).toEqual({
    ...CLUE_HISTORY,
    dayLogs: [{ ...firstDayLog, note: 'Had the flu' }, ...otherDayLogs],
    cycleAnnotations: [{ date: '2027-03-01', inclusion: 'excluded' }],
  });
});

test('imports a .cluedata file', async () => {
  expect(await importContent(readImportFixture('clue-legacy.cluedata'), { timeZone: 'America/Los_Angeles' })).toEqual({
    format: 'clueLegacy',
    dayLogs: [
      {
        date: '2020-05-04',
        flow: 'medium',
        symptoms: ['headache', 'ovulationPain', 'acne', 'custom:Skin: oily'],
        mood: 'sensitive',
        energy: 2,
        note: 'Stopped the pill',
      },
      { date: '2020-05-05', flow: 'spotting', symptoms: ['custom:Jet lag'] },
      {
        date: '2020-05-17',
        temperatureMillicelsius: 36_500,
        isTemperatureDisturbed: true,
        mucus: 'eggWhite',
        hadIntercourse: true,
        ovulationTest: 'positive',
        pregnancyTest: 'negative',
      },
    ],
    cycleAnnotations: [{ date: '2020-05-04', inclusion: 'excluded' }],
    skippedGroups: [{ reason: 'unsupportedType', count: 1, examples: ['Pill'] }],
    ignoredColumnNames: [],
  });
});

test('imports a Flo file', async () => {
  expect(await importContent(readImportFixture('flo.json'))).toEqual({
    format: 'flo',
    dayLogs: [
      { date: '2027-03-01', flow: 'heavy', symptoms: ['cramps', 'tenderBreasts', 'custom:Abdominal pain'] },
      { date: '2027-03-02', flow: 'unspecified', medicationName: 'Ibuprofen', note: 'Left the café early' },
      { date: '2027-03-03', flow: 'light', mood: 'happy' },
      {
        date: '2027-03-14',
        flow: 'spotting',
        temperatureMillicelsius: 36_400,
        mucus: 'eggWhite',
        ovulationTest: 'positive',
        hadIntercourse: true,
      },
      { date: '2027-03-29', flow: 'unspecified' },
    ],
    cycleAnnotations: [{ date: '2027-03-29', inclusion: 'excluded' }],
    skippedGroups: [
      { reason: 'futureBleeding', count: 2, examples: [] },
      { reason: 'unsupportedType', count: 2, examples: ['Water', 'Pills'] },
    ],
    ignoredColumnNames: [],
  });
});

test('imports an Apple Health file', async () => {
  expect(await importContent(readImportFixture('apple-health.xml'))).toEqual({
    format: 'appleHealth',
    dayLogs: [
      { date: '2027-03-01', flow: 'heavy', symptoms: ['cramps', 'custom:Dry skin'] },
      { date: '2027-03-02', flow: 'unspecified' },
      { date: '2027-03-04', flow: 'none' },
      {
        date: '2027-03-14',
        flow: 'spotting',
        temperatureMillicelsius: 36_500,
        mucus: 'eggWhite',
        ovulationTest: 'positive',
        hadIntercourse: true,
      },
      { date: '2027-03-29', flow: 'medium' },
      { date: '2027-04-28', pregnancyTest: 'positive' },
      { date: '2027-05-01', flow: 'light', periodOverride: 'notPeriod' },
      { date: '2027-05-05', flow: 'light', periodOverride: 'notPeriod' },
    ],
    cycleAnnotations: [{ date: '2027-03-29', inclusion: 'excluded' }],
    skippedGroups: [{ reason: 'unsupportedType', count: 1, examples: ['Ovulation test result'] }],
    ignoredColumnNames: [],
  });
});

test('imports a drip file', async () => {
  expect(await importContent(readImportFixture('drip.csv'))).toEqual({
    format: 'drip',
    dayLogs: [
      { date: '2027-03-01', flow: 'medium', temperatureMillicelsius: 36_450 },
      {
        date: '2027-03-02',
        flow: 'heavy',
        symptoms: ['cramps', 'headache'],
        mood: 'sad',
        note: 'left the café early\nleft side',
      },
      { date: '2027-03-03', flow: 'spotting', mucus: 'dry' },
      { date: '2027-03-14', mucus: 'eggWhite', hadIntercourse: true, energy: 4 },
      {
        date: '2027-03-15',
        flow: 'light',
        periodOverride: 'notPeriod',
        temperatureMillicelsius: 37_400,
        isTemperatureDisturbed: true,
        note: 'fever, poor sleep',
      },
      { date: '2027-06-01', note: 'book a check-up' },
    ],
    cycleAnnotations: [],
    skippedGroups: [
      { reason: 'unsupportedType', count: 3, examples: ['Cervix opening', 'Sex none', 'Temperature time'] },
    ],
    ignoredColumnNames: [],
  });
});

test('imports a day log CSV', async () => {
  expect(await importContent(readImportFixture('day-logs.csv'))).toEqual({
    format: 'dayLogCsv',
    dayLogs: [
      {
        date: '2027-03-01',
        flow: 'heavy',
        periodOverride: 'newPeriod',
        symptoms: ['cramps', 'custom:Itchy skin'],
        mood: 'sad',
        energy: 2,
        pain: 6,
        medicationName: 'Ibuprofen',
        medicationDose: '400 mg',
        temperatureMillicelsius: 36_300,
        note: 'Slow day, early night',
      },
      {
        date: '2027-03-02',
        flow: 'heavy',
        mood: 'calm',
        energy: 3,
        pain: 0,
        mucus: 'dry',
        temperatureMillicelsius: 36_450,
        isTemperatureDisturbed: false,
        hadIntercourse: false,
        hotFlashCount: 0,
        sleepQuality: 4,
        tookHormoneTherapy: false,
        note: '=1+1',
      },
      {
        date: '2027-03-14',
        flow: 'spotting',
        mucus: 'eggWhite',
        temperatureMillicelsius: 37_600,
        isTemperatureDisturbed: true,
        ovulationTest: 'positive',
        pregnancyTest: 'negative',
        hadIntercourse: true,
        hotFlashCount: 3,
        sleepQuality: 2,
        tookHormoneTherapy: true,
      },
    ],
    cycleAnnotations: [{ date: '2027-03-01', inclusion: 'excluded' }],
    skippedGroups: [],
    ignoredColumnNames: [],
  });
});

test('imports a list of periods', async () => {
  expect(await importContent(readImportFixture('periods.csv'))).toEqual({
    format: 'periodList',
    dayLogs: [
      { date: '2027-02-01', flow: 'unspecified', note: 'Late, after a trip' },
      { date: '2027-02-02', flow: 'unspecified' },
      { date: '2027-02-03', flow: 'unspecified' },
      { date: '2027-02-28', flow: 'unspecified' },
      { date: '2027-03-01', flow: 'unspecified' },
      { date: '2027-03-29', flow: 'unspecified', note: 'Forgot to note the end' },
    ],
    cycleAnnotations: [],
    skippedGroups: [],
    ignoredColumnNames: [],
  });
});
