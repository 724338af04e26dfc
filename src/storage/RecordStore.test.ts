import { FakeDisk } from '@dev/fakes/FakeDisk';
import { FakeRepository } from '@dev/fakes/FakeRepository';

import { patchSettings, putDayLog } from './changes';
import { openStore } from './openStore';
import { RecordStore } from './RecordStore';

const FIRST_LOG = { date: '2027-03-01', flow: 'heavy' };
const SECOND_LOG = { date: '2027-03-02', flow: 'light' };

let disk;
let repository;
let store;

async function openNewStore() {
  const newStore = new RecordStore(repository);
  await openStore(newStore, repository);
  return newStore;
}

beforeEach(async () => {
  disk = new FakeDisk();
  repository = new FakeRepository(disk);
  store = await openNewStore();
});

test('records are listed in date order whatever the order of saving', async () => {
  await store.saveChanges([putDayLog(SECOND_LOG), putDayLog(FIRST_LOG)]);

  expect(store.getRecords('dayLogs')).toEqual([FIRST_LOG, SECOND_LOG]);
});

test('a save writes only the changed row', async () => {
  await store.saveChanges([putDayLog(FIRST_LOG)]);
  const writeChanges = jest.spyOn(repository, 'writeChanges');

  await store.saveChanges([putDayLog(FIRST_LOG), putDayLog(SECOND_LOG)]);

  expect(writeChanges.mock.calls).toEqual([
    [[{ tableId: 'dayLogs', rowId: '2027-03-02', data: '{"date":"2027-03-02","flow":"light"}' }]],
  ]);
});

test('a transaction calls a table listener once', async () => {
  const listener = jest.fn();
  store.addTableListener('dayLogs', listener);

  await store.saveChanges([putDayLog(FIRST_LOG), putDayLog(SECOND_LOG)]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an invalid record rejects its whole transaction', async () => {
  await expect(store.saveChanges([putDayLog(FIRST_LOG), putDayLog({ date: '2027-03-02', pain: 11 })])).rejects.toThrow(
    'pain',
  );

  expect(store.getRecords('dayLogs')).toEqual([]);
});

test('saving an empty day log deletes its row', async () => {
  await store.saveChanges([putDayLog(FIRST_LOG)]);
  await store.saveChanges([putDayLog({ date: '2027-03-01' })]);

  expect((await openNewStore()).getRecords('dayLogs')).toEqual([]);
});

test.each(['\uFFFC', '\uFFFDdictated'])(
  'the note %j, which TinyBase reserves as a cell value, is stored',
  async (note) => {
    await store.saveChanges([putDayLog({ date: '2027-03-01', note })]);

    expect((await openNewStore()).getRecord('dayLogs', '2027-03-01').note).toBe(note);
  },
);

test('a retry writes the rows of a failed save', async () => {
  disk.isFull = true;
  await store.saveChanges([putDayLog(FIRST_LOG)]);
  disk.isFull = false;

  await store.retrySave();

  expect((await openNewStore()).getRecords('dayLogs')).toEqual([FIRST_LOG]);
});

test('a row that changes during a write is written again', async () => {
  const writeChanges = repository.writeChanges.bind(repository);
  let secondSave;
  jest.spyOn(repository, 'writeChanges').mockImplementationOnce((changes) => {
    secondSave = store.saveChanges([putDayLog({ ...FIRST_LOG, flow: 'light' })]);
    return writeChanges(changes);
  });

  await store.saveChanges([putDayLog(FIRST_LOG)]);
  await secondSave;

  expect((await openNewStore()).getRecord('dayLogs', '2027-03-01').flow).toBe('light');
});

test('undoChanges restore the previous records', async () => {
  await store.saveChanges([putDayLog(FIRST_LOG)]);
  const { undoChanges } = await store.saveChanges([putDayLog({ ...FIRST_LOG, pain: 3 }), putDayLog(SECOND_LOG)]);

  await store.saveChanges(undoChanges);

  expect(store.getRecords('dayLogs')).toEqual([FIRST_LOG]);
});

test('two patches of one settings table in a transaction both apply', async () => {
  await store.saveChanges([
    patchSettings('profile', { mode: 'conceive' }),
    patchSettings('profile', { language: 'pl' }),
  ]);

  expect(store.getSettings('profile')).toMatchObject({ mode: 'conceive', language: 'pl' });
});
