import { useState } from 'react';

import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { getEarlierDate, type LocalDate } from '@/domain/dates/localDate';
import { type DayLog, dayLogSchema } from '@/domain/dayLog/dayLog';
import { type DayLogDraft, isDraftChanged, resolveDraft } from '@/domain/dayLog/dayLogDraft';
import { useToday } from '@/services/TodayProvider';
import { useRecords } from '@/storage/readHooks';

const BLANK_FIELDS = Object.fromEntries(Object.keys(dayLogSchema.shape).map((field) => [field, undefined]));

/** An edit holds only the fields that the user changed, so a save keeps what another screen stored meanwhile. */
type FormState = { selectedDate: LocalDate; editByDate: Record<LocalDate, DayLogDraft> };

type DayLogForm = {
  draft: DayLogDraft;
  /** The edited days. A draft outlives a change of day, so one save covers several days. */
  drafts: DayLogDraft[];
  hasChanges: boolean;
  isSubmitted: boolean;
  /** A future `date` selects today. */
  selectDate: (date: LocalDate) => void;
  updateDraft: (fields: Partial<DayLogDraft>) => void;
  clearDraft: () => void;
  /** Returns the day logs to save, or selects the first invalid day and returns null. */
  validateDrafts: () => DayLog[] | null;
};

function getDayLog(dayLogs: readonly DayLog[], date: LocalDate): DayLog {
  return sliceByDateRange(dayLogs, { startDate: date, endDate: date })[0] ?? { date };
}

export function useDayLogForm(initialDate: LocalDate): DayLogForm {
  const today = useToday();
  const storedDayLogs = useRecords('dayLogs');
  const [{ selectedDate, editByDate }, setState] = useState<FormState>({
    selectedDate: getEarlierDate(initialDate, today),
    editByDate: {},
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const drafts = Object.values(editByDate).map((edit) => ({ ...getDayLog(storedDayLogs, edit.date), ...edit }));

  function selectDate(date: LocalDate): void {
    setState((state) => ({ ...state, selectedDate: getEarlierDate(date, today) }));
  }

  // It has no dependencies, so a section renders again only when its own fields change.
  function updateDraft(fields: Partial<DayLogDraft>): void {
    setState((state) => {
      const date = state.selectedDate;
      return { ...state, editByDate: { ...state.editByDate, [date]: { ...state.editByDate[date], ...fields, date } } };
    });
  }

  function validateDrafts(): DayLog[] | null {
    const dayLogs: DayLog[] = [];
    for (const draft of drafts) {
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
    draft: drafts.find(({ date }) => date === selectedDate) ?? getDayLog(storedDayLogs, selectedDate),
    drafts,
    hasChanges: drafts.some((draft) => isDraftChanged(draft, getDayLog(storedDayLogs, draft.date))),
    isSubmitted,
    selectDate,
    updateDraft,
    clearDraft: () => updateDraft({ ...BLANK_FIELDS, temperatureText: undefined }),
    validateDrafts,
  };
}
