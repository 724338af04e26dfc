import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { deleteRecord, putDayLog } from '@/storage/changes';
import { openStore } from '@/storage/openStore';
import { RecordStore } from '@/storage/RecordStore';
import { FakeDisk } from '@dev/fakes/FakeDisk';
import { FakeSecureStorage } from '@dev/fakes/FakeSecureStorage';
import { createNodeSqlFile } from '@test/storage/createNodeSqlFile';

import { DATABASE_KEY_NAME, SqlRepository } from './SqlRepository';

const OLD_LOGS = [
  { date: '2027-03-01', note: "private'); DROP TABLE records; -- 🌙" },
  { date: '2027-03-02', flow: 'light' },
];
const NEW_LOGS = [
  { date: '2027-03-02', flow: 'heavy' },
  { date: '2027-03-03', hadIntercourse: true },
];
const CHANGES = [deleteRecord('dayLogs', '2027-03-01'), ...NEW_LOGS.map(putDayLog)];
const SAVE_STATEMENTS = ['BEGIN', 'DELETE', 'INSERT', 'COMMIT'];

let directory;
let filePath;
let secureStorage;

async function launchStore(onStatement) {
  const repository = new SqlRepository({
    file: createNodeSqlFile(filePath, onStatement),
    secureStorage,
    randomSource: { createId: randomUUID, getBytes: randomBytes },
  });
  const store = new RecordStore(repository);
  return { store, repository, result: await openStore(store, repository) };
}

async function readDayLogs() {
  return (await launchStore()).store.getRecords('dayLogs');
}

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'almanac-'));
  filePath = path.join(directory, 'records.db');
  secureStorage = new FakeSecureStorage(new FakeDisk());
  await (await launchStore()).store.saveChanges(OLD_LOGS.map(putDayLog));
});

afterEach(() => rmSync(directory, { recursive: true }));

test('saved records load unchanged at the next launch', async () => {
  expect(await readDayLogs()).toEqual(OLD_LOGS);
});

test('the key has 256 bits', async () => {
  expect(await secureStorage.getItem(DATABASE_KEY_NAME)).toMatch(/^[0-9a-f]{64}$/);
});

test.each(['SQLite format', 'private', 'dayLogs', '2027-03'])(
  'the file does not contain the plaintext "%s"',
  (text) => {
    expect(readFileSync(filePath).includes(text)).toBe(false);
  },
);

test('the empty file of an interrupted first launch is a fresh install', async () => {
  writeFileSync(filePath, '');

  expect((await launchStore()).result).toEqual({ status: 'notFound' });
});

describe.each([
  ['a wrong key', 'corrupt', () => secureStorage.setItem(DATABASE_KEY_NAME, '0'.repeat(64))],
  ['a missing key', 'keyMissing', () => secureStorage.deleteItem(DATABASE_KEY_NAME)],
  [
    'a keystore error',
    'unavailable',
    () => jest.spyOn(secureStorage, 'getItem').mockRejectedValue(new Error('keystore is locked')),
  ],
  ['an altered page', 'corrupt', () => writeFileSync(filePath, readFileSync(filePath).fill(0, 5000, 5010))],
  ['a truncated file', 'corrupt', () => writeFileSync(filePath, readFileSync(filePath).subarray(0, 5000))],
  [
    'a newer schema version',
    'newerVersion',
    async () => (await launchStore()).repository.replaceContent({ schemaVersion: 999, rows: [] }),
  ],
])('with %s', (_title, reason, injectFault) => {
  beforeEach(async () => {
    await injectFault();
  });

  test(`the database is unreadable with the reason ${reason}`, async () => {
    expect((await launchStore()).result).toMatchObject({ status: 'unreadable', reason });
  });

  test('opening and saving leave the file unchanged', async () => {
    const originalBytes = readFileSync(filePath);

    await (await launchStore()).store.saveChanges(CHANGES);

    expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
  });
});

test('a save runs exactly the statements in SAVE_STATEMENTS', async () => {
  const onStatement = jest.fn();
  const { store } = await launchStore(onStatement);
  onStatement.mockClear();

  await store.saveChanges(CHANGES);

  expect(onStatement.mock.calls.map(([sql]) => sql.split(' ')[0])).toEqual(SAVE_STATEMENTS);
});

describe.each(SAVE_STATEMENTS)('when %s fails', (keyword) => {
  async function saveWithFailure() {
    const onStatement = jest.fn((sql) => {
      if (sql.startsWith(keyword)) {
        throw new Error('injected failure');
      }
    });
    const { store } = await launchStore(onStatement);
    const result = await store.saveChanges(CHANGES);
    onStatement.mockReset();
    return { store, result };
  }

  test('the save reports the failure', async () => {
    expect((await saveWithFailure()).result).toEqual({ status: 'failed', cause: new Error('injected failure') });
  });

  test('the file holds the whole old data', async () => {
    await saveWithFailure();

    expect(await readDayLogs()).toEqual(OLD_LOGS);
  });

  test('a retry stores the whole new data', async () => {
    await (await saveWithFailure()).store.retrySave();

    expect(await readDayLogs()).toEqual(NEW_LOGS);
  });
});
