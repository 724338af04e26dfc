import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoSqlFile } from './createExpoSqlFile';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let nativeDatabase, sqlFile;

function listFileNames() {
  return Paths.document.list().map((entry) => entry.name);
}

beforeEach(() => {
  Paths.document.list().forEach((entry) => entry.delete());
  nativeDatabase = {
    getFirstAsync: jest.fn().mockResolvedValue({ cipher_version: '4.7.0 community' }),
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
    withTransactionAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(nativeDatabase);
  sqlFile = createExpoSqlFile(new File(Paths.document, 'records.db'));
});

test('a build without SQLCipher is refused', async () => {
  nativeDatabase.getFirstAsync.mockResolvedValue(null);

  await expect(sqlFile.openConnection()).rejects.toThrow('useSQLCipher must be true');
  expect(nativeDatabase.closeAsync).toHaveBeenCalledTimes(1);
});

test('each connection is new, in the directory of the file', async () => {
  await sqlFile.openConnection();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('records.db', { useNewConnection: true }, 'file:///mock/document');
});

test('the passphrase is quoted and precedes the iteration count', async () => {
  const database = await sqlFile.openConnection();

  await database.applyPassphrase("it's mine", 1000);

  expect(nativeDatabase.execAsync).toHaveBeenCalledWith("PRAGMA key = 'it''s mine'; PRAGMA kdf_iter = 1000");
});

test('a transaction runs on the keyed connection', async () => {
  const database = await sqlFile.openConnection();
  const task = jest.fn();

  await database.runTransaction(task);

  expect(nativeDatabase.withTransactionAsync).toHaveBeenCalledWith(task);
});

test('deleting an absent file deletes its journal', async () => {
  await new File(Paths.document, 'records.db-journal').write('journal');

  await sqlFile.deleteFile();

  expect(listFileNames()).toEqual([]);
});

test('the staging file replaces the file', async () => {
  await new File(Paths.document, 'records.db').write('old');
  await new File(Paths.document, 'records.db-staging').write('new');

  await sqlFile.replaceWithStagingFile();

  expect(listFileNames()).toEqual(['records.db']);
  expect(await new File(Paths.document, 'records.db').text()).toBe('new');
});
