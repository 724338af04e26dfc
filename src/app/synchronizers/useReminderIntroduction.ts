import { useEffect, useState, useSyncExternalStore } from 'react';

import { navigationRef } from '@/app/navigation/navigationRef';
import type { Reminder } from '@/domain/reminders/reminder';
import { useIsLocked } from '@/services/IsLockedContext';
import { useServices } from '@/services/ServicesContext';
import { patchSettings } from '@/storage/changes';
import { useProfile, useSettings } from '@/storage/readHooks';
import { useStore } from '@/storage/StoreProvider';

// Long enough for a form to commit its save and to finish its closing animation.
const DELAY_MILLISECONDS = 600;

function subscribeToRouteChanges(listener: () => void): () => void {
  return navigationRef.addListener('options', listener);
}

/** The key of the focused route, or null while a form or a sheet is open. */
function getInterruptibleRouteKey(): string | null {
  if (!navigationRef.isReady() || 'presentation' in (navigationRef.getCurrentOptions() ?? {})) {
    return null;
  }
  return navigationRef.getCurrentRoute()?.key ?? null;
}

/** Opens the introduction once, after a change has planned a type of reminder that was not planned at launch. */
export function useReminderIntroduction(reminders: readonly Reminder[]): void {
  const { clock } = useServices();
  const store = useStore();
  const isLocked = useIsLocked();
  const { isOnboarded } = useProfile();
  const { hasSeenIntroduction } = useSettings('reminderState');
  const routeKey = useSyncExternalStore(subscribeToRouteChanges, getInterruptibleRouteKey);
  const [launchTypes, setLaunchTypes] = useState(() => new Set(reminders.map(({ type }) => type)));
  // Once the plan is empty, as after deleting all data, every type is new again.
  if (reminders.length === 0 && launchTypes.size > 0) {
    setLaunchTypes(new Set());
  }

  const hasNewType = reminders.some(({ type }) => !launchTypes.has(type));
  const isCountingKicks = reminders.some(({ type }) => type === 'kickAdvice');
  // A finished kick count leaves no reminder, so the introduction that it postponed is remembered.
  const [isPostponed, setIsPostponed] = useState(false);
  const shouldPostpone = isOnboarded && !hasSeenIntroduction && (isPostponed || (hasNewType && isCountingKicks));
  if (shouldPostpone !== isPostponed) {
    setIsPostponed(shouldPostpone);
  }

  const isDue = !hasSeenIntroduction && (hasNewType || isPostponed);
  const canInterrupt = isOnboarded && !isLocked && !isCountingKicks && routeKey !== null;
  useEffect(() => {
    function openIntroduction(): void {
      navigationRef.navigate('ReminderIntroduction');
      void store.saveChanges([patchSettings('reminderState', { hasSeenIntroduction: true })]);
    }
    return isDue && canInterrupt ? clock.setTimeout(openIntroduction, DELAY_MILLISECONDS) : undefined;
  }, [clock, store, isDue, canInterrupt, routeKey]);
}
