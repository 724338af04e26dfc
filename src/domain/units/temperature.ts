import { isWithinLimits, type Limits } from './limits';
import { parseDecimal } from './parseDecimal';

export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const TEMPERATURE_MILLICELSIUS_LIMITS: Limits = { minimum: 34_000, maximum: 42_000 };

export type TemperatureInput =
  { status: 'valid'; millicelsius: number } | { status: 'blank' } | { status: 'notANumber' } | { status: 'outOfRange' };

export function toMillicelsius(degrees: number, unit: TemperatureUnit): number {
  return Math.round((unit === 'celsius' ? degrees : (degrees - 32) / 1.8) * 1000);
}

/** Rounds to two decimals, the resolution of a basal thermometer. */
export function fromMillicelsius(millicelsius: number, unit: TemperatureUnit): number {
  const millidegrees = unit === 'celsius' ? millicelsius : millicelsius * 1.8 + 32_000;
  return Math.round(millidegrees / 10) / 100;
}

/** The accepted ranges of the two units are disjoint, so the magnitude of `text` determines its unit. */
export function parseTemperature(text: string): TemperatureInput {
  if (text.trim() === '') {
    return { status: 'blank' };
  }
  const degrees = parseDecimal(text);
  if (degrees === null) {
    return { status: 'notANumber' };
  }
  const millicelsius = TEMPERATURE_UNITS.map((unit) => toMillicelsius(degrees, unit)).find((value) =>
    isWithinLimits(value, TEMPERATURE_MILLICELSIUS_LIMITS),
  );
  return millicelsius === undefined ? { status: 'outOfRange' } : { status: 'valid', millicelsius };
}
