import type { GrowthIndicator } from '@/domain/baby/baby';
import {
  GRAMS_PER_KILOGRAM,
  GRAMS_PER_OUNCE,
  MILLILITERS_PER_FLUID_OUNCE,
  MILLIMETERS_PER_CENTIMETER,
  MILLIMETERS_PER_INCH,
  OUNCES_PER_POUND,
} from '@/domain/units/measures';
import type { Formats } from '@/i18n/createFormats';
import { UNIT_SYMBOLS } from '@/i18n/createNumberFormats';

export type DisplayUnit = {
  symbol: string;
  /** The number of stored units, such as grams, in one display unit. */
  factor: number;
  fractionDigitCount: number;
  formatQuantity: (storedQuantity: number) => string;
};

const UNIT_SCALES = {
  milliliter: { factor: 1, fractionDigitCount: 0 },
  fluidOunce: { factor: MILLILITERS_PER_FLUID_OUNCE, fractionDigitCount: 1 },
  kilogram: { factor: GRAMS_PER_KILOGRAM, fractionDigitCount: 3 },
  pound: { factor: OUNCES_PER_POUND * GRAMS_PER_OUNCE, fractionDigitCount: 2 },
  centimeter: { factor: MILLIMETERS_PER_CENTIMETER, fractionDigitCount: 1 },
  inch: { factor: MILLIMETERS_PER_INCH, fractionDigitCount: 1 },
};

function createDisplayUnit(unit: keyof typeof UNIT_SCALES, formatQuantity: DisplayUnit['formatQuantity']): DisplayUnit {
  return { ...UNIT_SCALES[unit], symbol: UNIT_SYMBOLS[unit], formatQuantity };
}

export function getVolumeUnit(formats: Formats): DisplayUnit {
  return createDisplayUnit(formats.volumeUnit, formats.formatVolume);
}

export function getGrowthUnit(formats: Formats, indicator: GrowthIndicator): DisplayUnit {
  return indicator === 'weightGrams'
    ? createDisplayUnit(formats.weightUnit, formats.formatWeight)
    : createDisplayUnit(formats.lengthUnit, formats.formatLength);
}
