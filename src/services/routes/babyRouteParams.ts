import type { CareCategory } from '@/domain/baby/baby';
import type { LocalDate } from '@/domain/dates/localDate';

/** Without `entryId`, the form adds an entry. */
export type BabyEntryParams = { babyId: string; entryId?: string };

export type BabyRouteParams = {
  BabySetup: { birthDate?: LocalDate; babyCount?: number } | undefined;
  Babies: undefined;
  /** Without `babyId`, the form adds a baby. */
  BabyProfile: { babyId: string } | undefined;
  /** The list starts at `date`, or at the latest day. */
  CareLog: { babyId: string; category: CareCategory; date?: LocalDate };
  Growth: { babyId: string };
  FeedForm: BabyEntryParams;
  DiaperForm: BabyEntryParams;
  SleepForm: BabyEntryParams;
  /** A new measurement is dated `date`, or today. */
  MeasurementForm: BabyEntryParams & { date?: LocalDate };
};
