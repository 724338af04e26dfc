import { useLingui } from '@lingui/react/macro';

import type { Instant } from '@/domain/dates/instant';
import { addKick, findRunningKickSession, TARGET_KICK_COUNT, undoLastKick } from '@/domain/pregnancy/kickSession';
import type { KickSession } from '@/domain/pregnancy/pregnancy';
import { useServices } from '@/services/ServicesContext';
import { deleteRecord, putRecord } from '@/storage/changes';
import { useStore } from '@/storage/StoreProvider';
import { useSaveChanges } from '@/storage/useSaveChanges';

type KickActions = {
  /** Starts a session when none is running. */
  logKick: () => Promise<boolean>;
  startSession: () => Promise<boolean>;
  undoKick: (session: KickSession) => Promise<boolean>;
  stopSession: (session: KickSession) => Promise<boolean>;
};

export function useKickActions(pregnancyId: string): KickActions {
  const { t } = useLingui();
  const { clock, haptics, randomSource } = useServices();
  const store = useStore();
  const saveChanges = useSaveChanges();

  // Reading the store keeps two presses within one render from starting two sessions.
  function getRunningOrNewSession(now: Instant): KickSession {
    const sessions = store.getRecords('kickSessions').filter((session) => session.pregnancyId === pregnancyId);
    return (
      findRunningKickSession(sessions, now) ?? {
        id: randomSource.createId(),
        pregnancyId,
        startedAt: now,
        kickInstants: [],
      }
    );
  }

  function saveSession(session: KickSession): Promise<boolean> {
    haptics.playEffect(session.kickInstants.length === TARGET_KICK_COUNT ? 'success' : 'impact');
    return saveChanges([putRecord('kickSessions', session)]);
  }

  function logKick(): Promise<boolean> {
    const now = clock.getNow();
    return saveSession(addKick(getRunningOrNewSession(now), now));
  }

  function undoKick(session: KickSession): Promise<boolean> {
    const previousSession = undoLastKick(session);
    return previousSession ? saveSession(previousSession) : saveChanges([deleteRecord('kickSessions', session.id)]);
  }

  return {
    logKick,
    startSession: () => saveSession(getRunningOrNewSession(clock.getNow())),
    undoKick,
    stopSession: (session) =>
      saveChanges([putRecord('kickSessions', { ...session, stoppedAt: clock.getNow() })], {
        undoMessage: t`Count stopped`,
      }),
  };
}
