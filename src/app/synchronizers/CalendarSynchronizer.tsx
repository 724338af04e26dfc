import { useLingui } from '@lingui/react/macro';
import { useCallback } from 'react';

import type { CalendarLink } from '@/domain/calendarSync/calendarLink';
import { synchronizeCalendar } from '@/features/calendarSync/synchronizeCalendar';
import { useCalendarPlan } from '@/features/calendarSync/useCalendarPlan';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/TodayProvider';
import { patchSettings } from '@/storage/changes';
import { useProfile, useSettings } from '@/storage/readHooks';
import { useStore } from '@/storage/StoreProvider';

import { useStablePlan } from './useStablePlan';
import { useSynchronization } from './useSynchronization';

export function CalendarSynchronizer(): null {
  const { i18n } = useLingui();
  const { deviceCalendar } = useServices();
  const store = useStore();
  const today = useToday();
  const plannedEvents = useStablePlan(useCalendarPlan());
  const { isDiscreet } = useProfile();
  const { isEnabled, problem } = useSettings('calendarLink');

  const synchronizeDevice = useCallback(async () => {
    // `useSaveChanges` would close the Undo toast of the change that caused this run.
    function patchLink(fields: Partial<CalendarLink>): Promise<unknown> {
      return store.saveChanges([patchSettings('calendarLink', fields)]);
    }
    const link = store.getSettings('calendarLink');
    const textOptions = { i18n, isDiscreet };
    const result = await synchronizeCalendar({ deviceCalendar, link, plannedEvents, textOptions, today, patchLink });
    if (result.status === 'writeFailed') {
      await patchLink({ problem: 'writeFailed' });
    }
  }, [store, deviceCalendar, plannedEvents, i18n, isDiscreet, today]);

  useSynchronization(synchronizeDevice, `${isEnabled}:${problem}`);
  return null;
}
