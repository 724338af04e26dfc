import type { DateRange, LocalDate } from '@/domain/dates/localDate';

/** The first index at which `predicate` is true, or `items.length`. `predicate` must be monotonic. */
export function findPartitionIndex<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(items[middleIndex] as Item)) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/** The items dated within `range`. `items` must be in ascending date order. */
export function sliceByDateRange<Item extends { date: LocalDate }>(items: readonly Item[], range: DateRange): Item[] {
  return items.slice(
    findPartitionIndex(items, (item) => item.date >= range.startDate),
    findPartitionIndex(items, (item) => item.date > range.endDate),
  );
}
