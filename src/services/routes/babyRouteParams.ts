import type { LocalDate } from '@/domain/dates/localDate';

export type BabyRouteParams = {
  BabySetup: { birthDate?: LocalDate; babyCount?: number } | undefined;
};
