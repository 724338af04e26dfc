import { readCommittedStore } from './renderApp';

export async function readRecords(services, tableId) {
  return (await readCommittedStore(services)).getRecords(tableId);
}

export async function readSettings(services, tableId) {
  return (await readCommittedStore(services)).getSettings(tableId);
}
