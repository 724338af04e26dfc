import { useState } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import {
  type DatingError,
  type DatingInput,
  type DatingMethod,
  resolveDating,
  validateStartDate,
} from '@/domain/pregnancy/dating';
import { getDueDate, type PregnancyDating } from '@/domain/pregnancy/gestation';
import { findOngoingPregnancy } from '@/domain/pregnancy/pregnancy';
import { useFormats } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/TodayProvider';
import { patchSettings, putRecord } from '@/storage/changes';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';

const DEFAULT_EMBRYO_AGE_DAYS = 5;
const DEFAULT_SCAN_AGE_DAYS = 84;

type PregnancyDraft = DatingInput & { babyCount: number };

export type PregnancyForm = {
  draft: PregnancyDraft;
  /** Null while the draft is invalid. */
  dating: PregnancyDating | null;
  error: DatingError | null;
  isEditing: boolean;
  hasChanges: boolean;
  updateDraft: (fields: Partial<PregnancyDraft>) => void;
  selectMethod: (method: DatingMethod) => void;
  /** Saves the pregnancy and pregnancy mode in one transaction, and resolves to true after the commit. */
  savePregnancy: () => Promise<boolean>;
};

/** The start of the last logged period, if an ongoing pregnancy could date from it. */
function useSuggestedPeriodDate(): LocalDate | undefined {
  const today = useToday();
  const pregnancies = useRecords('pregnancies');
  const startDate = useCycleAnalysis().cycles.at(-1)?.startDate;
  return startDate && validateStartDate(startDate, pregnancies, today).status === 'valid' ? startDate : undefined;
}

/** Edits the ongoing pregnancy, or a new one when there is none. */
export function usePregnancyForm(): PregnancyForm {
  const { randomSource } = useServices();
  const { language, regionCode } = useFormats();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const pregnancies = useRecords('pregnancies');
  const periodDate = useSuggestedPeriodDate();
  const [stored] = useState(findOngoingPregnancy(pregnancies));
  const [id] = useState(() => stored?.id ?? randomSource.createId());
  const [edits, setEdits] = useState<Partial<PregnancyDraft>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const suggestedDates: Partial<Record<DatingMethod, LocalDate>> = {
    lastPeriod: periodDate,
    dueDate: stored && getDueDate(stored),
  };
  const initialMethod = stored ? 'dueDate' : 'lastPeriod';
  const draft: PregnancyDraft = {
    method: initialMethod,
    knownDate: suggestedDates[initialMethod],
    embryoAgeDays: DEFAULT_EMBRYO_AGE_DAYS,
    scanAgeDays: DEFAULT_SCAN_AGE_DAYS,
    isDueAt41Weeks: stored ? stored.isDueAt41Weeks === true : language === 'fr' && regionCode === 'FR',
    babyCount: stored?.babyCount ?? 1,
    ...edits,
  };
  const result = resolveDating(draft, pregnancies, today);
  const dating =
    result.status === 'valid'
      ? { gestationalStartDate: result.gestationalStartDate, isDueAt41Weeks: draft.isDueAt41Weeks }
      : null;

  function updateDraft(fields: Partial<PregnancyDraft>): void {
    setEdits((current) => ({ ...current, ...fields }));
  }

  async function savePregnancy(): Promise<boolean> {
    setIsSubmitted(true);
    if (!dating) {
      return false;
    }
    return saveChanges([
      putRecord('pregnancies', { ...stored, ...dating, id, babyCount: draft.babyCount }),
      patchSettings('profile', { mode: 'pregnancy' }),
    ]);
  }

  return {
    draft,
    dating,
    error: result.status === 'valid' || (result.status === 'dateMissing' && !isSubmitted) ? null : result.status,
    isEditing: stored !== undefined,
    hasChanges: Object.keys(edits).length > 0,
    updateDraft,
    // The same date would give a different due date under another method, so it is not carried over.
    selectMethod: (method) => updateDraft({ method, knownDate: suggestedDates[method] }),
    savePregnancy,
  };
}
