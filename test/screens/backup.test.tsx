import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { CURRENT_SCHEMA_VERSION } from '@/storage/migrations';
import { toStoredRows } from '@dev/scenarios/scenario';
import { buildPeriod } from '@test/builders';
import { readRecords } from '@test/committedData';
import { openBackupFile, PASSPHRASE, pickBackupFile, submitBackupForm } from '@test/privacyActions';
import { advanceTime, createTestServices, launchApp, renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const CURRENT_DAY_LOGS = buildPeriod('2027-04-14', 2);
const BACKUP_DAY_LOGS = buildPeriod('2027-05-01', 3);
const CURRENT_DATA = { data: { dayLogs: CURRENT_DAY_LOGS } };

describe('backup', () => {
  test.each([
    ['7 characters', '1234567', '1234567', 'Use at least 8 characters.'],
    ['a different confirmation', '12345678', '12345679', 'The two passphrases don’t match.'],
  ])('a passphrase with %s is refused', async (_description, passphrase, confirmation, expectedError) => {
    const services = await renderApp(CURRENT_DATA);

    await submitBackupForm(passphrase, confirmation);

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(services.fileSystem.sharedFiles).toEqual([]);
  });

  test('progress is indeterminate until the first photo is written', async () => {
    const services = await renderApp(CURRENT_DATA);
    services.backupArchive.writeArchive = () => new Promise(() => undefined);

    await submitBackupForm();

    expect(screen.getByRole('progressbar', { name: 'Encrypting your backup' })).not.toHaveProp('aria-valuenow');
  });

  test('the shared file has a discreet name', async () => {
    const services = await renderApp(CURRENT_DATA);

    await submitBackupForm();

    expect(services.fileSystem.sharedFiles).toMatchObject([{ name: 'notes-2027-05-12.backup' }]);
  });

  test('the temporary file is deleted 5 minutes after sharing', async () => {
    const services = await renderApp(CURRENT_DATA);
    await submitBackupForm();
    expect(services.fileSystem.bytesByUri.size).toBe(1);

    await advanceTime(services, 300_000);

    expect(services.fileSystem.bytesByUri.size).toBe(0);
  });

  test.each([
    ['Yes, it’s saved', 'Last backup: 12 May 2027'],
    ['Back', 'No backup from this phone yet'],
  ])('after "%s", Settings shows "%s"', async (buttonName, expectedText) => {
    await renderApp(CURRENT_DATA);
    await pressControl('tab', 'Settings');

    await submitBackupForm();
    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a full disk shows an error and keeps the passphrase', async () => {
    const services = await renderApp(CURRENT_DATA);
    services.disk.isFull = true;

    await submitBackupForm();

    expect(screen.getByText(/^The backup couldn’t be made/)).toBeVisible();
    expect(screen.getAllByDisplayValue(PASSPHRASE)).toHaveLength(2);
  });
});

describe('suggestion on Home', () => {
  async function logPeriodAndWait(dayCount) {
    const services = await renderApp(CURRENT_DATA);
    await pressButton('Period started');
    await advanceTime(services, dayCount * MILLISECONDS_PER_DAY);
  }

  test('it is absent 29 days after a change', async () => {
    await logPeriodAndWait(29);

    expect(screen.queryByText('Time for a backup?')).toBeNull();
  });

  test('it appears 30 days after a change', async () => {
    await logPeriodAndWait(30);

    expect(screen.getByText('Time for a backup?')).toBeVisible();
  });

  test('a backup removes it', async () => {
    await logPeriodAndWait(30);

    await submitBackupForm();
    await pressButton('Yes, it’s saved');

    expect(screen.queryByText('Time for a backup?')).toBeNull();
  });

  test('it can be dismissed', async () => {
    await renderApp({ data: { backupStatus: { firstChangeAt: 0 } } });

    await pressButton('Dismiss');

    expect(screen.queryByText('Time for a backup?')).toBeNull();
  });
});

describe('restore', () => {
  /** The file picker returns a backup of `BACKUP_DAY_LOGS`. */
  async function launchWithBackup({ schemaVersion = CURRENT_SCHEMA_VERSION, unreadableReason, ...options }) {
    const services = await createTestServices(options);
    await services.backupArchive.writeArchive(
      { uri: 'source', passphrase: PASSPHRASE },
      {
        schemaVersion,
        createdAt: Date.UTC(2027, 4, 5),
        rows: toStoredRows({ dayLogs: BACKUP_DAY_LOGS }),
        photoLoaders: [],
      },
    );
    services.fileSystem.fileToPick = { name: 'renamed.txt', bytes: services.fileSystem.readBytes('source') };
    services.recordRepository.unreadableReason = unreadableReason;
    return launchApp(services);
  }

  test('the review shows what the file holds and what it replaces, and changes nothing', async () => {
    const services = await launchWithBackup(CURRENT_DATA);

    await openBackupFile();

    expect(screen.getByText('Backup from 5 May 2027')).toBeVisible();
    expect(screen.getByLabelText('Days logged, Phone 2, Backup 3')).toBeVisible();
    expect(screen.getByText(/^2 entries on this phone are missing/)).toBeVisible();
    expect(await readRecords(services, 'dayLogs')).toEqual(CURRENT_DAY_LOGS);
  });

  test.each([
    ['Settings', CURRENT_DATA, 'Replace my data'],
    ['the welcome screen', {}, 'Restore this backup'],
    ['the recovery screen', { ...CURRENT_DATA, unreadableReason: 'keyMissing' }, 'Replace my data'],
  ])('a restore from %s commits the backup and opens Home', async (_origin, options, buttonName) => {
    const services = await launchWithBackup(options);

    await openBackupFile();
    await pressButton(buttonName);

    expect(await screen.findByRole('button', { name: /^Cycle wheel/ })).toBeVisible();
    expect(await readRecords(services, 'dayLogs')).toEqual(BACKUP_DAY_LOGS);
  });

  test.each([
    ['an empty', 'This file is empty', () => new Uint8Array()],
    ['a truncated', 'This file isn’t a complete backup', (bytes) => bytes.slice(0, 1000)],
    ['a foreign', 'This file isn’t a backup', () => new TextEncoder().encode('date,flow')],
  ])('%s file is refused before the passphrase', async (_description, expectedTitle, changeBytes) => {
    const { fileSystem } = await launchWithBackup(CURRENT_DATA);
    fileSystem.fileToPick.bytes = changeBytes(fileSystem.fileToPick.bytes);

    await pickBackupFile();

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('an altered file is refused', async () => {
    const { fileSystem } = await launchWithBackup(CURRENT_DATA);
    fileSystem.fileToPick.bytes[100] ^= 1;

    await openBackupFile();

    expect(screen.getByText('This backup is damaged')).toBeVisible();
  });

  test('a backup of a newer version is refused', async () => {
    await launchWithBackup({ ...CURRENT_DATA, schemaVersion: CURRENT_SCHEMA_VERSION + 1 });

    await openBackupFile();

    expect(screen.getByText('This backup needs a newer app')).toBeVisible();
  });

  test('a failure of the picker is shown', async () => {
    const { filePicker } = await launchWithBackup(CURRENT_DATA);
    filePicker.pickFile = () => Promise.reject(new Error('ENOSPC'));

    await pickBackupFile();

    expect(screen.getByText('This file couldn’t be read')).toBeVisible();
  });

  test('a double tap opens one picker', async () => {
    const { filePicker } = await launchWithBackup(CURRENT_DATA);
    filePicker.pickFile = jest.fn(() => new Promise(() => undefined));

    await pickBackupFile();
    await pressButton('Choose a file');

    expect(filePicker.pickFile).toHaveBeenCalledTimes(1);
  });

  test('Home suggests no backup of the restored data', async () => {
    await launchWithBackup({ data: { backupStatus: { firstChangeAt: 0 } } });
    await openBackupFile();

    await pressButton('Restore this backup');

    expect(screen.queryByText('Time for a backup?')).toBeNull();
  });

  test('the review over an unreadable database says that a synced calendar remains', async () => {
    await launchWithBackup({ ...CURRENT_DATA, unreadableReason: 'keyMissing' });

    await openBackupFile();

    expect(screen.getByText(/^If calendar sync was on/)).toBeVisible();
  });

  test('a full disk shows an error and changes nothing', async () => {
    const services = await launchWithBackup(CURRENT_DATA);
    await openBackupFile();
    services.disk.isFull = true;

    await pressButton('Replace my data');

    expect(screen.getByText(/^The backup couldn’t be restored/)).toBeVisible();
    expect(await readRecords(services, 'dayLogs')).toEqual(CURRENT_DAY_LOGS);
  });

  test('leaving the screen deletes the copy of the picked file', async () => {
    const { fileSystem } = await launchWithBackup(CURRENT_DATA);
    await pickBackupFile();

    await pressButton('Back');

    expect(fileSystem.bytesByUri.size).toBe(0);
  });
});
