import { importContent } from '@test/importFiles';

async function importDates(text, options) {
  const result = await importContent(text, options);
  return result.dayLogs?.map(({ date }) => date) ?? result;
}

describe('a period list', () => {
  test.each([
    ['semicolons', 'Start;End\n30.12.2026;31.12.2026'],
    ['tabs', 'Start\tEnd\n12/30/2026\t12/31/2026'],
    ['a byte order mark and CRLF', '\uFEFFStart,End\r\n2026-12-30,2026-12-31\r\n'],
    ['mixed line endings', 'Start\r\n2026-12-30\n2026-12-31\r'],
    ['a title row', 'My period start dates\n\nStart;End\n2026-12-30;2026-12-31'],
    ['a sep= line', 'sep=;\nStart;End\n2026-12-30;2026-12-31'],
    ['empty rows', 'Start,End\n,\n\n2026-12-30,2026-12-31\n,'],
    ['a total row', 'Start,End\n2026-12-30,2026-12-31\nTotal,1'],
    ['spaces before quoted cells', '"Start", "End"\n"Dec 30, 2026", "Dec 31, 2026"'],
    ['reversed columns', 'END,START\n2026-12-31,2026-12-30'],
    ['no header', '2026-12-30,2026-12-31'],
    ['a plain date column', 'Date\n2026-12-30\n2026-12-31'],
    ['a range in one cell', 'Period\n30.12.2026 - 31.12.2026'],
    ['a range joined by a word', 'Period\n30 Dec 2026 to 31 Dec 2026'],
    ['a range without a header', '2026-12-30–2026-12-31'],
    ['a fertile window', 'Fertile start,Fertile end,Start,End\n2026-12-10,2026-12-15,2026-12-30,2026-12-31'],
  ])('is read with %s', async (_title, text) => {
    expect(await importContent(text)).toMatchObject({
      dayLogs: [{ date: '2026-12-30' }, { date: '2026-12-31' }],
      skippedGroups: [],
    });
  });

  test.each([
    'Period start date;Period end date',
    'First day;Last day',
    'From;To',
    'Beginn;Ende',
    'Periodenbeginn;Periodenende',
    'Startdatum;Enddatum',
    'Début;Fin',
    'Date de début;Date de fin',
    'Inicio;Fin',
    'Fecha de inicio;Fecha de fin',
    'Início;Fim',
    'Data de início;Data de fim',
    'Początek;Koniec',
    'Data rozpoczęcia;Data zakończenia',
    'Inizio;Fine',
    'Data di inizio;Data di fine',
  ])('is read with the header %s', async (header) => {
    expect(await importDates(`${header}\n30.12.2026;31.12.2026`)).toEqual(['2026-12-30', '2026-12-31']);
  });

  test.each([
    '2026-12-31',
    '2026/12/31',
    '20261231',
    '2026-Dec-31',
    '2026-12-31 (5 days)',
    '2026-12-31T23:30:00-08:00',
    '31.12.2026',
    '31.12.26',
    '31. 12. 2026',
    '12/31/2026',
    '12/31/26 0:00',
    'Do, 31.12.2026',
    '31-Dec-26',
    '"December 31, 2026"',
    '31. Dezember 2026',
    '31 déc. 2026',
    '31 de diciembre de 2026',
    '31 de dezembro de 2026',
    '31 grudnia 2026',
    '31 dicembre 2026',
    '46387',
  ])('is read with the date %s', async (cell) => {
    expect(await importDates(`Start\n${cell}`)).toEqual(['2026-12-31']);
  });

  test('a range of 20 days is imported whole', async () => {
    expect(await importDates('Start,End\n2027-03-01,2027-03-20')).toHaveLength(20);
  });

  test.each(['2027-03-21', '2027-02-28'])('the end date %s is reported, and the start is kept', async (endDate) => {
    expect(await importContent(`Start,End\n2027-03-01,${endDate}`)).toMatchObject({
      dayLogs: [{ date: '2027-03-01' }],
      skippedGroups: [{ reason: 'implausibleEndDate', count: 1, examples: [endDate] }],
    });
  });

  test.each(['31.02.2027', '3 March', 'March 2027', '13-17 April 2027', '1-5.12.2026', '2027-03-01 2027-03-05'])(
    'the date %s is reported as invalid',
    async (cell) => {
      const { skippedGroups } = await importContent(`Start\n2027-01-04\n${cell}`);

      expect(skippedGroups).toEqual([{ reason: 'invalidDate', count: 1, examples: [cell] }]);
    },
  );

  test('an unused column is reported', async () => {
    expect((await importContent('Start,Cycle length\n2027-03-01,28')).ignoredColumnNames).toEqual(['Cycle length']);
  });
});

describe('the order of day and month', () => {
  test('is asked for when every date is ambiguous', async () => {
    expect(await importContent('Start\n03/04/2026')).toEqual({
      reason: 'ambiguousDateOrder',
      example: { text: '03/04/2026', dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
    });
  });

  test.each([
    ['dayFirst', '2026-04-03'],
    ['monthFirst', '2026-03-04'],
  ])('follows the answer %s', async (dateOrder, expectedDate) => {
    expect(await importDates('Start\n03/04/2026', { dateOrder })).toEqual([expectedDate]);
  });

  test('follows one unambiguous date', async () => {
    expect(await importDates('Start\n03/04/2026\n03/31/2026')).toEqual(['2026-03-04', '2026-03-31']);
  });

  test('is refused when the file mixes both', async () => {
    expect(await importContent('Start\n31/01/2026\n02/28/2026')).toEqual({
      reason: 'mixedDateOrder',
      dayFirstText: '31/01/2026',
      monthFirstText: '02/28/2026',
    });
  });
});

describe('cells', () => {
  test.each([
    ['felt ""off"" today', 'felt "off" today'],
    ['""off"" today', '"off" today'],
    ['"""off"", today"', '"off", today'],
    ['"two\nlines"', 'two\nlines'],
  ])('the drip note %j is read as %j', async (cell, note) => {
    const { dayLogs } = await importContent(`date,note.value,bleeding.value\n2027-03-01,${cell},2`);

    expect(dayLogs).toEqual([{ date: '2027-03-01', flow: 'medium', note }]);
  });

  test('a file saved by a German spreadsheet keeps its decimals and booleans', async () => {
    const { dayLogs } = await importContent('date;temperature.value;temperature.exclude\r\n14.03.2027;36,45;WAHR');

    expect(dayLogs).toEqual([{ date: '2027-03-14', temperatureMillicelsius: 36_450, isTemperatureDisturbed: true }]);
  });

  test.each([
    ['temperature_celsius', '63'],
    ['pain', '11'],
    ['mood', 'heavy'],
    ['intercourse', 'maybe'],
  ])('an invalid %s is reported, and the rest of the row is kept', async (columnName, cell) => {
    const { dayLogs, skippedGroups } = await importContent(`date,flow,${columnName}\n2027-03-01,light,${cell}`);

    expect(dayLogs).toEqual([{ date: '2027-03-01', flow: 'light' }]);
    expect(skippedGroups).toEqual([{ reason: 'invalidValue', count: 1, examples: [cell] }]);
  });
});
