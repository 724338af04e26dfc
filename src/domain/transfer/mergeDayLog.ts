import { type DayLog, dayLogSchema, isBleedingFlow } from '@/domain/dayLog/dayLog';

type FieldGroup = readonly (keyof DayLog)[];

// The fields of a pair are copied together, so that an imported exclusion or dose never qualifies a stored value.
const FIELD_PAIRS: FieldGroup[] = [
  ['flow', 'periodOverride'],
  ['temperatureMillicelsius', 'isTemperatureDisturbed'],
  ['medicationName', 'medicationDose'],
];

const FIELD_GROUPS: FieldGroup[] = [
  ...FIELD_PAIRS,
  ...dayLogSchema
    .keyof()
    .options.filter((field) => !['date', 'symptoms', ...FIELD_PAIRS.flat()].includes(field))
    .map((field) => [field]),
];

type DayLogMerge = { dayLog: DayLog; isChanged: boolean; hasConflict: boolean };

/** The flow `unspecified` records no amount, so it agrees with any amount of bleeding in `otherDayLog`. */
function fillFlowAmount(dayLog: DayLog, otherDayLog: DayLog): DayLog {
  const isAmountMissing = dayLog.flow === 'unspecified' && isBleedingFlow(otherDayLog.flow);
  return { ...dayLog, ...(isAmountMissing && { flow: otherDayLog.flow }) };
}

/** Fills the blanks of `storedDayLog` and unites the symptoms. A stored value is never replaced. */
export function mergeDayLog(storedDayLog: DayLog, importedDayLog: DayLog): DayLogMerge {
  const dayLog = fillFlowAmount(storedDayLog, importedDayLog);
  const candidate = fillFlowAmount(importedDayLog, storedDayLog);
  let isChanged = dayLog.flow !== storedDayLog.flow;
  let hasConflict = false;

  for (const group of FIELD_GROUPS) {
    const importedFields = group.filter((field) => candidate[field] !== undefined);
    if (importedFields.length === 0) {
      continue;
    }
    if (group.some((field) => dayLog[field] !== undefined)) {
      hasConflict ||= importedFields.some((field) => candidate[field] !== dayLog[field]);
    } else {
      importedFields.forEach((field) => Object.assign(dayLog, { [field]: candidate[field] }));
      isChanged = true;
    }
  }

  const newSymptoms = candidate.symptoms?.filter((symptom) => !dayLog.symptoms?.includes(symptom)) ?? [];
  if (newSymptoms.length > 0) {
    dayLog.symptoms = [...(dayLog.symptoms ?? []), ...newSymptoms];
    isChanged = true;
  }
  return { dayLog, isChanged, hasConflict };
}
