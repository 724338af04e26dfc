import { type DayLog, type Mood, MOODS } from '@/domain/dayLog/dayLog';
import type { Symptom } from '@/domain/dayLog/symptoms';

const MINIMUM_NOTABLE_PAIN = 4;
const MAXIMUM_LOW_ENERGY = 2;

/** A binary attribute of a day, which can correlate with the cycle day. */
export type Subject = Symptom | Mood | 'pain' | 'lowEnergy';

export function isMood(subject: Subject): subject is Mood {
  return MOODS.some((mood) => mood === subject);
}

export function listSubjects({ symptoms = [], mood, pain, energy }: DayLog): Subject[] {
  const subjects: Subject[] = [...symptoms];
  if (mood !== undefined) subjects.push(mood);
  if (pain !== undefined && pain >= MINIMUM_NOTABLE_PAIN) subjects.push('pain');
  if (energy !== undefined && energy <= MAXIMUM_LOW_ENERGY) subjects.push('lowEnergy');
  return subjects;
}
