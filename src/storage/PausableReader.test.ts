import { PausableReader } from './PausableReader';

function createPausedReader() {
  const reader = new PausableReader();
  reader.addListener(() => reader.readValue('dayLogs', () => 'previous'));
  reader.setPaused(true);
  return reader;
}

test('a paused reader returns the value that a key had at the pause', () => {
  expect(createPausedReader().readValue('dayLogs', () => 'current')).toBe('previous');
});

test('a paused reader returns the current value of a key that it has not read', () => {
  expect(createPausedReader().readValue('feeds', () => 'current')).toBe('current');
});

test('a resumed reader returns the current value', () => {
  const reader = createPausedReader();
  reader.setPaused(false);
  expect(reader.readValue('dayLogs', () => 'current')).toBe('current');
});

test('resuming calls the listeners', () => {
  const reader = createPausedReader();
  const listener = jest.fn();
  reader.addListener(listener);
  reader.setPaused(false);
  expect(listener).toHaveBeenCalledTimes(1);
});
