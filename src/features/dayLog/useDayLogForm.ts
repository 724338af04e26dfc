import { useState } from 'react';

import { getEarlierDate, type LocalDate } from '@/domain/dates/localDate';
import { type DayLog, dayLogSchema } from '@/domain/dayLog/dayLog';
import { type DayLogDraft, isDraftChanged, resolveDraft } from '@/domain/dayLog/dayLogDraft';
import { useToday } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { useStore } from '@/storage/StoreProvider';

const BLANK_FIELDS = Object.fromEntries(Object.keys(dayLogSchema.shape).map((field) => [field, undefined]));

type DayLogForm = {
  draft: DayLogDraft;
  /** The edited days. A draft outlives a change of day, so one save covers several days. */
  drafts: Record<LocalDate, DayLogDraft>;
  hasChanges: boolean;
  isSubmitted: boolean;
  selectDate: (date: LocalDate) => void;
  updateDraft: (fields: Partial<DayLogDraft>) => void;
  clearDraft: () => void;
  /** Returns the day logs to save, or selects the first invalid day and returns null. */
  validateDrafts: () => DayLog[] | null;
};

export function useDayLogForm(initialDate: LocalDate): DayLogForm {
  const store = useStore();
  const [requestedDate, selectDate] = useState(initialDate);
  // A future day cannot be logged.
  const date = getEarlierDate(requestedDate, useToday());
  const [drafts, setDrafts] = useState<Record<LocalDate, DayLogDraft>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const storedDayLog = useRecord('dayLogs', date) ?? { date };

  function updateDraft(fields: Partial<DayLogDraft>): void {
    // With `storedDayLog` as a dependency, a save would change this function and render every section again.
    const initialDraft = store.getRecord('dayLogs', date);
    setDrafts((current) => ({ ...current, [date]: { ...(current[date] ?? initialDraft), ...fields, date } }));
  }

  function validateDrafts(): DayLog[] | null {
    const dayLogs: DayLog[] = [];
    for (const draft of Object.values(drafts)) {
      const result = resolveDraft(draft);
      if (result.status !== 'valid') {
        selectDate(draft.date);
        setIsSubmitted(true);
        return null;
      }
      dayLogs.push(result.dayLog);
    }
    return dayLogs;
  }

  return {
    draft: drafts[date] ?? storedDayLog,
    drafts,
    hasChanges: Object.values(drafts).some((draft) =>
      isDraftChanged(draft, store.getRecord('dayLogs', draft.date) ?? { date: draft.date }),
    ),
    isSubmitted,
    selectDate,
    updateDraft,
    clearDraft: () => updateDraft({ ...BLANK_FIELDS, temperatureText: undefined }),
    validateDrafts,
  };
}
