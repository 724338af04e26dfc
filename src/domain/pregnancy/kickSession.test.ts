import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';

import {
  addKick,
  findCurrentKickSession,
  getKickAdviceInstant,
  getKickSessionState,
  removeKick,
  undoLastKick,
} from './kickSession';

/** Starts at instant 0, with one kick a minute. */
function buildSession(kickCount, fields) {
  const kickInstants = Array.from({ length: kickCount }, (_, index) => (index + 1) * MILLISECONDS_PER_MINUTE);
  return { id: 'session', pregnancyId: 'pregnancy', startedAt: 0, kickInstants, ...fields };
}

test('a session ends at its tenth kick', () => {
  expect(getKickSessionState(buildSession(10), 200 * MILLISECONDS_PER_MINUTE)).toEqual({
    status: 'completed',
    kickCount: 10,
    elapsedMilliseconds: 600_000,
    isAdviceDue: false,
  });
});

test('9 kicks are still running just before 120 minutes', () => {
  expect(getKickSessionState(buildSession(9), 120 * MILLISECONDS_PER_MINUTE - 1).status).toBe('running');
});

test('9 kicks at 120 minutes end the session with the advice', () => {
  expect(getKickSessionState(buildSession(9), 120 * MILLISECONDS_PER_MINUTE)).toMatchObject({
    status: 'timedOut',
    isAdviceDue: true,
  });
});

test('a kick after the time limit is not counted', () => {
  expect(addKick(buildSession(9), 121 * MILLISECONDS_PER_MINUTE).kickInstants).toHaveLength(9);
});

test('a clock that is set back gives no negative elapsed time', () => {
  expect(getKickSessionState(buildSession(1), -60 * MILLISECONDS_PER_MINUTE).elapsedMilliseconds).toBe(0);
});

test('the advice is due 120 minutes after the start', () => {
  expect(getKickAdviceInstant(buildSession(3))).toBe(7_200_000);
});

test.each([
  ['completed', buildSession(10)],
  ['stopped', buildSession(3, { stoppedAt: 5 * MILLISECONDS_PER_MINUTE })],
  ['acknowledged', buildSession(3, { isAdviceAcknowledged: true })],
])('no advice is due once a session is %s', (_, session) => {
  expect(getKickAdviceInstant(session)).toBeNull();
});

test('removing a kick from a completed session leaves it stopped', () => {
  expect(getKickSessionState(removeKick(buildSession(10), 2), 500 * MILLISECONDS_PER_MINUTE).status).toBe('stopped');
});

test('a completed session is no longer current after 10 minutes', () => {
  expect(findCurrentKickSession([buildSession(10)], 20 * MILLISECONDS_PER_MINUTE)).toBeUndefined();
});

test('undoing the only kick keeps a timer that was started before it', () => {
  expect(undoLastKick(buildSession(1))).toMatchObject({ startedAt: 0, kickInstants: [] });
});
