import { type Instant, MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';

import type { KickSession } from './pregnancy';

export const TARGET_KICK_COUNT = 10;

const TIME_LIMIT_MILLISECONDS = 120 * MILLISECONDS_PER_MINUTE;
const RESULT_TIMEOUT_MILLISECONDS = 10 * MILLISECONDS_PER_MINUTE;

export type KickSessionState = {
  /** `timedOut` means fewer than 10 kicks at 120 minutes; `stopped` means that the user ended the session earlier. */
  status: 'running' | 'completed' | 'timedOut' | 'stopped';
  kickCount: number;
  elapsedMilliseconds: number;
  /** True from the time limit until the user acknowledges the advice to call. */
  isAdviceDue: boolean;
};

function findSessionEnd(session: KickSession, now: Instant): { status: KickSessionState['status']; endedAt: Instant } {
  const targetReachedAt = session.kickInstants[TARGET_KICK_COUNT - 1];
  if (targetReachedAt !== undefined) {
    return { status: 'completed', endedAt: targetReachedAt };
  }
  if (session.stoppedAt !== undefined) {
    return { status: 'stopped', endedAt: session.stoppedAt };
  }
  const timesOutAt = session.startedAt + TIME_LIMIT_MILLISECONDS;
  // An acknowledged session stays ended when the device clock is set back.
  return now >= timesOutAt || session.isAdviceAcknowledged
    ? { status: 'timedOut', endedAt: timesOutAt }
    : { status: 'running', endedAt: now };
}

export function getKickSessionState(session: KickSession, now: Instant): KickSessionState {
  const { status, endedAt } = findSessionEnd(session, now);
  return {
    status,
    kickCount: session.kickInstants.length,
    elapsedMilliseconds: Math.max(0, endedAt - session.startedAt),
    isAdviceDue: status === 'timedOut' && !session.isAdviceAcknowledged,
  };
}

/** When the safety notification is due. Null once the session is completed, stopped or acknowledged. */
export function getKickAdviceInstant(session: KickSession): Instant | null {
  const timesOutAt = session.startedAt + TIME_LIMIT_MILLISECONDS;
  return getKickSessionState(session, timesOutAt).isAdviceDue ? timesOutAt : null;
}

/** Returns `session` unchanged unless it is running at `now`. */
export function addKick(session: KickSession, now: Instant): KickSession {
  return getKickSessionState(session, now).status === 'running'
    ? { ...session, kickInstants: [...session.kickInstants, now] }
    : session;
}

/** Null when that kick started the session, which would otherwise keep running and raise the advice. */
export function undoLastKick(session: KickSession): KickSession | null {
  const { startedAt, kickInstants } = session;
  const hasStartedSession = kickInstants.length === 1 && kickInstants[0] === startedAt;
  return hasStartedSession ? null : { ...session, kickInstants: kickInstants.slice(0, -1) };
}

/** A completed session becomes a stopped one, so that a later correction neither resumes it nor raises the advice. */
export function removeKick(session: KickSession, kickIndex: number): KickSession {
  return {
    ...session,
    kickInstants: session.kickInstants.filter((_, index) => index !== kickIndex),
    stoppedAt: session.stoppedAt ?? session.kickInstants[TARGET_KICK_COUNT - 1],
  };
}

export function findRunningKickSession(sessions: readonly KickSession[], now: Instant): KickSession | undefined {
  return sessions.findLast((session) => getKickSessionState(session, now).status === 'running');
}

/** The running session, or else the latest one if it was completed in the last 10 minutes. */
export function findCurrentKickSession(sessions: readonly KickSession[], now: Instant): KickSession | undefined {
  const latestSession = sessions.at(-1);
  const completedAt = latestSession?.kickInstants[TARGET_KICK_COUNT - 1] ?? -Infinity;
  return (
    findRunningKickSession(sessions, now) ??
    (now - completedAt < RESULT_TIMEOUT_MILLISECONDS ? latestSession : undefined)
  );
}

export function listCompletedDurations(
  sessions: readonly KickSession[],
): { startedAt: Instant; durationMilliseconds: number }[] {
  return sessions.flatMap((session) => {
    const { status, elapsedMilliseconds } = getKickSessionState(session, session.startedAt);
    return status === 'completed' ? [{ startedAt: session.startedAt, durationMilliseconds: elapsedMilliseconds }] : [];
  });
}
