import { type DayLog, MAXIMUM_HOT_FLASH_COUNT } from '@/domain/dayLog/dayLog';

export function addHotFlash(dayLog: DayLog): DayLog {
  return { ...dayLog, hotFlashCount: Math.min(MAXIMUM_HOT_FLASH_COUNT, (dayLog.hotFlashCount ?? 0) + 1) };
}
