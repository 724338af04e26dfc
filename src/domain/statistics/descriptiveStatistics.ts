export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  if (values.length === 0) {
    throw new RangeError('values.length must be at least 1; received 0');
  }
  return getSum(values) / values.length;
}

export function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return getMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Null when `values` is empty. */
export function findMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : getMean(values);
}

/** Null when `values` is empty. */
export function findMedian(values: readonly number[]): number | null {
  return values.length === 0 ? null : getMedian(values);
}

/** The sample standard deviation; 0 for fewer than 2 values. */
export function getStandardDeviation(values: readonly number[]): number {
  if (values.length < 2) {
    return 0;
  }
  const mean = getMean(values);
  return Math.sqrt(getSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1));
}
