import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { hasScheduledBreak } from '@/domain/contraception/packSchedule';
import type { Mode } from '@/domain/profile/profile';

/** False in perimenopause and on hormones without a break, where a skipped bleed is expected. */
export function canPeriodBeLate(mode: Mode, hormonalCourse: ContraceptionCourse | null): boolean {
  return mode !== 'perimenopause' && (hormonalCourse === null || hasScheduledBreak(hormonalCourse));
}
