import { useState } from 'react';

import type { Baby, CareCategory, CareEntries } from '@/domain/baby/baby';
import { type CareDay, type ClockReading, describeCareDays } from '@/domain/baby/describeCareDay';
import { findLatestBirth } from '@/domain/baby/findLatestBirth';
import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { getRangeEndingOn } from '@/domain/dates/localDate';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';
import { useCycleHistory } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import type { TableRecord } from '@/storage/tables';

export type EntryTableId = CareCategory | 'growthMeasurements';

export function useBabyRecords<Id extends EntryTableId>(tableId: Id, babyId: string): TableRecord<Id>[] {
  return useRecords(tableId).filter((record) => record.babyId === babyId);
}

export function useCareEntries(babyId: string): CareEntries {
  const feeds = useBabyRecords('feeds', babyId);
  const diapers = useBabyRecords('diapers', babyId);
  const sleeps = useBabyRecords('sleeps', babyId);
  return { feeds, diapers, sleeps };
}

export function useClockReading(): ClockReading {
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const timeZone = useTimeZone();
  return { now, timeZone };
}

/** The `dayCount` days that end today, oldest first. */
export function useRecentCareDays(babyId: string, dayCount: number): CareDay[] {
  const entries = useCareEntries(babyId);
  const clock = useClockReading();
  const today = useToday();
  return describeCareDays(entries, getRangeEndingOn(today, dayCount), clock);
}

type BabySelection = { babies: Baby[]; selectedBaby: Baby | undefined; selectBaby: (babyId: string) => void };

/** A selection among the babies of the latest birth. */
export function useBabySelection(): BabySelection {
  const history = useCycleHistory();
  const [selectedBabyId, selectBaby] = useState<string>();
  const babies = findLatestBirth(history)?.babies ?? [];
  return { babies, selectedBaby: babies.find((baby) => baby.id === selectedBabyId) ?? babies[0], selectBaby };
}
