// Abramowitz and Stegun, formula 26.2.17. The absolute error is below 7.5e-8.
const SCALE = 0.2316419;
const COEFFICIENTS = [0.31938153, -0.356563782, 1.781477937, -1.821255978, 1.330274429];

/** The cumulative distribution function of the standard normal distribution. */
export function getNormalCumulativeProbability(zScore: number): number {
  const base = 1 / (1 + SCALE * Math.abs(zScore));
  const density = Math.exp(-(zScore ** 2) / 2) / Math.sqrt(2 * Math.PI);
  const tailProbability = density * COEFFICIENTS.reduceRight((sum, coefficient) => (sum + coefficient) * base, 0);
  return zScore < 0 ? tailProbability : 1 - tailProbability;
}
