import { parseTemperature } from '@/domain/units/temperature';

import { type DayLog, isBleedingFlow, MAXIMUM_NOTE_LENGTH } from './dayLog';

/** A day log while it is edited. `temperatureText` is absent until the user types in that field. */
export type DayLogDraft = DayLog & { temperatureText?: string };

export type DraftResult =
  { status: 'valid'; dayLog: DayLog } | { status: 'invalidTemperature' } | { status: 'noteTooLong' };

function omitBlankText(text: string | undefined): string | undefined {
  return text?.trim() ? text : undefined;
}

/** Null when `temperatureText` is invalid, and `undefined` when there is no reading. */
export function getDraftTemperature({
  temperatureText,
  temperatureMillicelsius,
}: DayLogDraft): number | undefined | null {
  if (temperatureText === undefined) {
    return temperatureMillicelsius;
  }
  const input = parseTemperature(temperatureText);
  if (input.status === 'blank') {
    return undefined;
  }
  return input.status === 'valid' ? input.millicelsius : null;
}

/** Removes blank fields, and the fields that qualify an absent value. */
export function resolveDraft(draft: DayLogDraft): DraftResult {
  const { temperatureText, ...fields } = draft;
  const temperatureMillicelsius = getDraftTemperature(draft);
  if (temperatureMillicelsius === null) {
    return { status: 'invalidTemperature' };
  }
  if ((draft.note?.length ?? 0) > MAXIMUM_NOTE_LENGTH) {
    return { status: 'noteTooLong' };
  }
  const dayLog: DayLog = {
    ...fields,
    periodOverride: isBleedingFlow(draft.flow) ? draft.periodOverride : undefined,
    symptoms: draft.symptoms?.length ? draft.symptoms : undefined,
    medicationName: omitBlankText(draft.medicationName?.trim()),
    medicationDose: omitBlankText(draft.medicationDose?.trim()),
    temperatureMillicelsius,
    isTemperatureDisturbed: temperatureMillicelsius === undefined ? undefined : draft.isTemperatureDisturbed,
    note: omitBlankText(draft.note),
  };
  return { status: 'valid', dayLog };
}

export function isDraftChanged(draft: DayLogDraft, storedDayLog: DayLog): boolean {
  const result = resolveDraft(draft);
  return (
    result.status !== 'valid' ||
    Object.entries(result.dayLog).some(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(storedDayLog[field as keyof DayLog]),
    )
  );
}
