import { screen, waitFor } from '@testing-library/react-native';

import { readRecords } from '@test/committedData';
import { CLUE_ARCHIVE_PASSWORD, readImportFixture, toBytes } from '@test/importFiles';
import { advanceTime, flushPendingWork, openRoute, renderApp } from '@test/renderApp';
import { enterText, pressButton, pressControl } from '@test/userActions';

const FLO_JSON = readImportFixture('flo.json');
const STORED_DAY_LOG = { date: '2027-03-01', flow: 'light' };

async function chooseFile(services, content) {
  services.fileSystem.fileToPick = { name: 'export', bytes: toBytes(content) };
  await pressButton('Choose a file');
}

async function openImport(data = {}) {
  const services = await renderApp({ data });
  await openRoute('Import');
  return services;
}

async function openFile(content, data) {
  const services = await openImport(data);
  await chooseFile(services, content);
  return services;
}

async function confirmImport() {
  await pressButton(/^Import \d+ days?$/);
  await screen.findByText('Your history is here');
}

async function submitPassword(password) {
  await enterText('File password', password);
  await pressButton('Open the file');
}

describe('the preview', () => {
  test('shows the source, the period count and the date range', async () => {
    await openFile(FLO_JSON);

    expect(await screen.findByText('2 periods')).toBeVisible();
    expect(screen.getByText('Flo')).toBeVisible();
    expect(screen.getByText('1 Mar 2027 – 29 Mar 2027')).toBeVisible();
  });

  test('says what is skipped and why', async () => {
    await openFile(FLO_JSON);

    expect(await screen.findByText('Entries that have no place in a day log')).toBeVisible();
    expect(screen.getByText('Water · Pills')).toBeVisible();
  });

  test('counts the conflicts', async () => {
    await openFile(FLO_JSON, { dayLogs: [STORED_DAY_LOG] });

    expect(await screen.findByText('1 day differs from your log')).toBeVisible();
  });

  test('stores nothing', async () => {
    const services = await openFile(FLO_JSON);
    await screen.findByText('2 periods');

    expect(await readRecords(services, 'dayLogs')).toEqual([]);
  });

  test('deletes the copy of the file', async () => {
    const services = await openFile(FLO_JSON);
    await screen.findByText('2 periods');

    await waitFor(() => expect(services.fileSystem.bytesByUri.size).toBe(0));
  });
});

describe('an import', () => {
  test('keeps a stored value and fills the blanks of its day', async () => {
    const services = await openFile(FLO_JSON, { dayLogs: [STORED_DAY_LOG] });
    await confirmImport();

    expect((await readRecords(services, 'dayLogs'))[0]).toEqual({
      ...STORED_DAY_LOG,
      symptoms: ['cramps', 'tenderBreasts', 'custom:Abdominal pain'],
    });
  });

  test('leads to a forecast on Home', async () => {
    await openFile('Start\n2027-03-01\n2027-03-29\n2027-04-26');
    await confirmImport();
    await pressButton('Continue');

    expect(await screen.findByText('Mon 24 May, ± 3 days')).toBeVisible();
  });

  test('leads to the disclaimer before onboarding', async () => {
    const services = await renderApp();
    await openRoute('Import');
    await chooseFile(services, FLO_JSON);
    await confirmImport();
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'I understand' })).toBeVisible();
  });

  test('is undone to the previous rows', async () => {
    const services = await openFile(FLO_JSON, { dayLogs: [STORED_DAY_LOG] });
    await confirmImport();
    await pressButton('Undo the import');
    await screen.findByText('Import undone');

    expect(await readRecords(services, 'dayLogs')).toEqual([STORED_DAY_LOG]);
    expect(await readRecords(services, 'cycleAnnotations')).toEqual([]);
  });

  test('of the same file a second time has nothing to add', async () => {
    const services = await openFile(FLO_JSON);
    await confirmImport();
    await pressButton('Continue');
    await openRoute('Import');
    await chooseFile(services, FLO_JSON);

    expect(await screen.findByText('Nothing new to import')).toBeVisible();
  });

  test('can be repeated after a failed save', async () => {
    const services = await openFile(FLO_JSON);
    services.disk.isFull = true;
    await pressButton('Import 5 days');
    await screen.findByRole('button', { name: 'Try again' });
    services.disk.isFull = false;
    await confirmImport();

    expect(await readRecords(services, 'dayLogs')).toHaveLength(5);
  });
});

describe('reading a file', () => {
  test('a wrong password is reported beside the field', async () => {
    await openFile(readImportFixture('clue.zip'));
    await submitPassword('moon-2026');

    expect(await screen.findByText('That password doesn’t open this file. Check it and try again.')).toBeVisible();
  });

  test('a password pasted with a trailing space opens the archive', async () => {
    await openFile(readImportFixture('clue.zip'));
    await submitPassword(`${CLUE_ARCHIVE_PASSWORD} `);

    expect(await screen.findByText('2 periods')).toBeVisible();
  });

  test('leaving the password step deletes the copy of the file', async () => {
    const services = await openFile(readImportFixture('clue.zip'));
    await screen.findByText('This file has a password');
    await pressButton('Back');

    expect(services.fileSystem.bytesByUri.size).toBe(0);
  });

  test('ambiguous dates follow the chosen date order', async () => {
    const services = await openFile('Start\n03/04/2026');
    await pressControl('radio', /^4 March 2026/);
    await pressButton('Continue');
    await confirmImport();

    expect(await readRecords(services, 'dayLogs')).toEqual([{ date: '2026-03-04', flow: 'unspecified' }]);
  });

  test.each([
    ['A shopping list', 'This file isn’t recognized'],
    ['[]', 'No cycle data in this file'],
    ['[{"date":', 'This file is incomplete or damaged'],
  ])('the content %j shows "%s"', async (content, expectedTitle) => {
    await openFile(content);

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  test('a failure of the picker is shown', async () => {
    const services = await openImport();
    jest.spyOn(services.filePicker, 'pickFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Choose a file');

    expect(await screen.findByText('This file couldn’t be read')).toBeVisible();
  });

  test('a read that completes after Cancel is discarded', async () => {
    const services = await openImport();
    const pendingRead = Promise.withResolvers();
    jest.spyOn(services.filePicker, 'pickFile').mockResolvedValue({
      uri: 'file:///cache/export',
      sizeBytes: FLO_JSON.length,
      readBytes: () => pendingRead.promise,
    });
    await pressButton('Choose a file');
    await pressButton('Cancel');
    await flushPendingWork(() => pendingRead.resolve(FLO_JSON));
    await flushPendingWork();

    expect(screen.getByText('Bring your history along')).toBeVisible();
  });
});

describe('an export', () => {
  const BABY_DATA = {
    babies: [{ id: 'baby-a', name: 'Baby A', birthDate: '2027-04-01' }],
    diapers: [{ id: 'diaper-1', babyId: 'baby-a', type: 'wet', changedAt: Date.parse('2027-05-11T22:00:00+02:00') }],
  };

  async function openExport(data) {
    const services = await renderApp({ data: { dayLogs: [{ ...STORED_DAY_LOG, note: '=1+1' }], ...data } });
    await openRoute('Export');
    return services;
  }

  async function exportFile({ fileSystem }, buttonName = 'Export day logs') {
    await pressButton(buttonName);
    await waitFor(() => expect(fileSystem.sharedFiles).toHaveLength(1));
    const [{ name, bytes }] = fileSystem.sharedFiles;
    return { name, lines: Buffer.from(bytes).toString().split('\r\n') };
  }

  test('says first that the file is not encrypted', async () => {
    await openExport();

    expect(screen.getByText('The file is not encrypted')).toBeVisible();
  });

  test('shares the day logs without Premium', async () => {
    const { lines } = await exportFile(await openExport());

    expect(lines[1]).toBe(`2027-03-01,light,,,,,,,,,,,,,,,,,"'=1+1",`);
  });

  test('shares the baby logs', async () => {
    const { lines } = await exportFile(await openExport(BABY_DATA), 'Export baby logs');

    expect(lines[1]).toBe('2027-05-11,22:00,Baby A,diaper,wet,,,,,,,,,');
  });

  test.each([
    [true, 'notes-2027-05-12.csv'],
    [false, 'almanac-day-logs-2027-05-12.csv'],
  ])('with isDiscreet %s is named %s', async (isDiscreet, expectedName) => {
    expect((await exportFile(await openExport({ profile: { isDiscreet } }))).name).toBe(expectedName);
  });

  test('is deleted from the cache after 5 minutes', async () => {
    const services = await openExport();
    await exportFile(services);
    await advanceTime(services, 5 * 60_000);

    expect(services.fileSystem.bytesByUri.size).toBe(0);
  });

  test('is not written when the lock is on and authentication is cancelled', async () => {
    const services = await openExport({ lockSettings: { isEnabled: true } });
    await screen.findByRole('button', { name: 'Export day logs' });
    services.authenticator.result = 'cancelled';
    await pressButton('Export day logs');
    await flushPendingWork();

    expect(services.fileSystem.bytesByUri.size).toBe(0);
  });

  test('shows a failure to write the file', async () => {
    const services = await openExport();
    services.disk.isFull = true;
    await pressButton('Export day logs');

    expect(await screen.findByText(/^The file couldn’t be exported/)).toBeVisible();
  });

  test('has an empty state', async () => {
    await openExport({ dayLogs: [] });

    expect(screen.getByText('Nothing to export yet')).toBeVisible();
  });
});

test('an unrecognized file links to restoring a backup', async () => {
  await openFile('A shopping list');
  await screen.findByText('This file isn’t recognized');

  await pressButton(/^Restore a backup/);

  expect(screen.getByText('Bring your history back')).toBeVisible();
});
