import { copyFileSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { AnalyticsQueue } from '@/platform/analytics/AnalyticsQueue';
import { buildPeriods } from '@test/builders';
import { createMemoryQueueFile } from '@test/createMemoryQueueFile';
import { openBackupFile, submitBackupForm } from '@test/privacyActions';
import { createTestServices, flushPendingWork, launchApp, renderApp, resumeAfterBackground } from '@test/renderApp';
import { createTestDirectory } from '@test/storage/createTestDirectory';
import { writeDeviceContent } from '@test/storage/deviceContent';
import { DATABASE_FILE_NAME, openNodeDevice } from '@test/storage/openNodeDevice';
import { pressButton, pressControl } from '@test/userActions';

test('acceptance check 9: after 2 minutes in the background, biometrics are requested before any data shows', async () => {
  const services = await renderApp({ scenario: 'regular-cycles' });
  await pressControl('tab', 'Settings');
  await pressButton('App lock, Off');
  await pressControl('switch', 'App lock');
  await pressButton('Back');
  await pressControl('tab', 'Today');
  const prompt = Promise.withResolvers();
  const authenticateUser = jest.spyOn(services.authenticator, 'authenticateUser').mockReturnValue(prompt.promise);

  await resumeAfterBackground(services, 120_000);

  expect(authenticateUser).toHaveBeenCalledTimes(1);
  expect(screen.getAllByText(/./).map((text) => text.props.children)).toEqual([
    'Almanac',
    'The app is locked',
    'Unlock',
  ]);
  await flushPendingWork(() => prompt.resolve('authenticated'));
  expect(screen.getByRole('button', { name: /^Cycle wheel/ })).toBeVisible();
});

describe('on real encrypted files', () => {
  /** Backs up one period with passphrase A, then logs today. Returns the directory of the database. */
  async function backUpAndLogPeriod() {
    const directory = createTestDirectory();
    const savedPath = path.join(directory, 'saved-copy');
    const device = await openNodeDevice(directory);
    await writeDeviceContent(device, { dayLogs: buildPeriods('2027-04-14') });
    const temporaryFiles = {
      reserveUri: (fileName) => path.join(directory, fileName),
      deleteFile: async (uri) => rmSync(uri),
      deleteAllFiles: async () => undefined,
    };
    const filePicker = {
      async pickFile() {
        const bytes = readFileSync(savedPath);
        const readBytes = async (offset, length) => bytes.subarray(offset, offset + length);
        return { name: 'saved-copy', uri: savedPath, sizeBytes: bytes.length, readBytes };
      },
    };
    const fileSharer = { shareFile: async ({ uri }) => copyFileSync(uri, savedPath) };
    const { recordRepository, photoRepository, backupArchive } = device;
    await renderApp({
      overrides: { recordRepository, photoRepository, backupArchive, temporaryFiles, filePicker, fileSharer },
    });
    await submitBackupForm('passphrase A');
    await pressButton('Yes, it’s saved');
    await pressButton('Period started');
    return directory;
  }

  test('acceptance check 10: restoring with passphrase B shows an error and leaves the data unchanged', async () => {
    const databasePath = path.join(await backUpAndLogPeriod(), DATABASE_FILE_NAME);
    const expectedBytes = readFileSync(databasePath, 'hex');

    await openBackupFile('passphrase B');

    expect(await screen.findByText(/^That passphrase doesn’t open this file/)).toBeVisible();
    expect(readFileSync(databasePath, 'hex')).toBe(expectedBytes);
  });

  test('restoring with passphrase A removes the day that was logged after the backup', async () => {
    const directory = await backUpAndLogPeriod();

    await openBackupFile('passphrase A');
    await pressButton('Replace my data');

    expect((await openNodeDevice(directory)).store.getRecords('dayLogs').at(-1).date).toBe('2027-04-18');
  });
});

describe('with the real analytics queue and an endpoint', () => {
  let fetchMock;
  beforeEach(() => void (fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: false })));
  afterEach(() => fetchMock.mockRestore());

  async function launchWithRealQueue() {
    const services = await createTestServices({ scenario: 'analytics-on' });
    const file = createMemoryQueueFile();
    services.analytics = new AnalyticsQueue({ endpointUrl: 'https://analytics.invalid', clock: services.clock, file });
    return { services: await launchApp(services), file };
  }

  async function visitTabsAndLeave(services) {
    await pressControl('tab', 'Insights');
    await pressControl('tab', 'Today');
    await resumeAfterBackground(services, 1000);
  }

  test('acceptance check 11: with analytics switched off, no event is queued or sent', async () => {
    const { services, file } = await launchWithRealQueue();
    await pressControl('tab', 'Settings');
    await pressControl('switch', 'Usage statistics');

    await visitTabsAndLeave(services);

    expect(file.text).toBeNull();
    expect(fetchMock).not.toHaveBeenCalled();
  });

  test('with analytics on, the same steps queue and send events', async () => {
    const { services, file } = await launchWithRealQueue();
    await pressControl('tab', 'Settings');

    await visitTabsAndLeave(services);

    expect(JSON.parse(file.text).map((entry) => entry.event.screen)).toEqual(['home', 'settings', 'insights', 'home']);
    expect(fetchMock).toHaveBeenCalledTimes(1);
  });
});
