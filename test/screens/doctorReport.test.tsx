import { screen } from '@testing-library/react-native';

import { buildCycles, buildDayLog, buildPregnancy } from '@test/builders';
import { advanceTime, openRoute, renderApp } from '@test/renderApp';
import { pickValue, pressButton, pressControl } from '@test/userActions';

const DAY_LOGS = [
  ...buildCycles([27, 30, 28]),
  buildDayLog({ date: '2027-05-05', note: 'Private note', hadIntercourse: true }),
];

async function openReport(data = {}, options = {}) {
  const services = await renderApp({
    ...options,
    data: { entitlement: { isPremium: true }, dayLogs: DAY_LOGS, ...data },
  });
  await openRoute('DoctorReport');
  return services;
}

async function createPdf({ pdfExporter }) {
  await pressButton('Create PDF');
  return pdfExporter.requests.at(-1);
}

test('the free version cannot create the PDF', async () => {
  await openReport({ entitlement: { isPremium: false } });
  expect(screen.queryByRole('button', { name: 'Create PDF' })).toBeNull();
});

test('the form previews the summary page', async () => {
  await openReport();
  expect(screen.getByLabelText('Median length, 28 days')).toBeVisible();
});

test('a picked first day narrows the report', async () => {
  await openReport();
  await pressButton(/^Dates covered/);
  await pickValue(/^First day/, '2027-03-20');
  await pressButton('Done');
  expect(screen.getByLabelText('Completed cycles, 1, Outliers included')).toBeVisible();
});

test('"Everything" starts at the first log', async () => {
  await openReport();
  await pressButton(/^Dates covered/);
  await pressControl('radio', 'Everything');
  await pressButton('Done');
  expect(screen.getByText('Self-recorded, 31 Jan 2027 – 12 May 2027')).toBeVisible();
});

test('dates without a log are explained', async () => {
  await openReport({ dayLogs: [] });
  expect(screen.getByText('Nothing logged on these dates')).toBeVisible();
});

test.each(['Sex and sexual symptoms', 'Notes', 'Past pregnancies'])('"%s" is off by default', async (name) => {
  await openReport({ pregnancies: [buildPregnancy({ gestationalStartDate: '2025-01-01', endDate: '2025-03-01' })] });
  await pressButton(/^Details to add/);
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

test('a note is absent from the default report', async () => {
  expect((await createPdf(await openReport())).html).not.toContain('Private note');
});

test('a note is printed once its section is on', async () => {
  const services = await openReport();
  await pressButton(/^Details to add/);
  await pressControl('switch', 'Notes');
  await pressButton('Done');
  expect((await createPdf(services)).html).toContain('Private note');
});

test('a section that is turned off stays off when its sheet is dismissed', async () => {
  await openReport();
  await pressButton(/^Details to add/);
  await pressControl('switch', 'Cycle by cycle');
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'Details to add, Only the summary page' })).toBeVisible();
});

test('the report can have another language than the app', async () => {
  const services = await openReport();
  await pressButton(/^Report language/);
  await pressControl('radio', 'Polski');
  expect((await createPdf(services)).html).toContain('Pierwszy dzień ostatniego okresu');
});

test('a phone in the United States prints on Letter', async () => {
  const { pageLayout } = await createPdf(await openReport({}, { locale: { regionCode: 'US' } }));
  expect(pageLayout).toMatchObject({ widthPoints: 612, heightPoints: 792 });
});

test.each([
  [true, 'Almanac 2027-05-12'],
  [false, 'Health report 2027-05-12'],
])('with isDiscreet %s the file is named %s', async (isDiscreet, expectedName) => {
  expect((await createPdf(await openReport({ profile: { isDiscreet } }))).baseName).toBe(expectedName);
});

test('the shared file is deleted from the cache', async () => {
  const services = await openReport();
  await createPdf(services);
  await advanceTime(services, 5 * 60_000);
  expect([...services.fileSystem.bytesByUri.keys()]).toEqual([]);
});

test('with the lock on, nothing is exported unless the user authenticates again', async () => {
  const services = await openReport({ lockSettings: { isEnabled: true } });
  services.authenticator.result = 'cancelled';
  expect(await createPdf(services)).toBeUndefined();
});

describe('on a full disk', () => {
  async function failExport() {
    const services = await openReport();
    services.disk.isFull = true;
    await createPdf(services);
    return services;
  }

  test('the failure is shown', async () => {
    await failExport();
    expect(screen.getByText(/^The PDF couldn’t be made/)).toBeVisible();
  });

  test('the export can be retried', async () => {
    const services = await failExport();
    services.disk.isFull = false;
    await createPdf(services);
    expect(services.fileSystem.sharedFiles).toHaveLength(1);
  });
});
