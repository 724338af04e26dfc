export type Occurrence<Value> = { value: Value; count: number };

/** The distinct `values`, the most frequent first. Ties keep the order of first appearance. */
export function countOccurrences<Value>(values: readonly Value[]): Occurrence<Value>[] {
  const countByValue = new Map<Value, number>();
  values.forEach((value) => countByValue.set(value, (countByValue.get(value) ?? 0) + 1));
  return [...countByValue]
    .map(([value, count]) => ({ value, count }))
    .sort((first, second) => second.count - first.count);
}
