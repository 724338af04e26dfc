import type { RegionalPreferences } from '@/domain/profile/profile';
import {
  GRAMS_PER_KILOGRAM,
  MILLILITERS_PER_FLUID_OUNCE,
  MILLIMETERS_PER_CENTIMETER,
  MILLIMETERS_PER_INCH,
  toPoundsAndOunces,
} from '@/domain/units/measures';
import { fromMillicelsius } from '@/domain/units/temperature';

/** The symbols are the same in all seven languages. */
export const UNIT_SYMBOLS = {
  celsius: '°C',
  fahrenheit: '°F',
  milliliter: 'ml',
  fluidOunce: 'oz',
  gram: 'g',
  kilogram: 'kg',
  ounce: 'oz',
  pound: 'lb',
  centimeter: 'cm',
  inch: 'in',
} as const;

export type NumberFormats = {
  /** Has no grouping separator, so `parseDecimal` reads the result back. */
  formatNumber: (value: number, maximumFractionDigits?: number, minimumFractionDigits?: number) => string;
  formatTemperature: (millicelsius: number) => string;
  formatVolume: (milliliters: number) => string;
  formatWeight: (grams: number) => string;
  formatLength: (millimeters: number) => string;
};

export function createNumberFormats(localeTag: string, preferences: RegionalPreferences): NumberFormats {
  const { temperatureUnit, volumeUnit, weightUnit, lengthUnit } = preferences;
  const formatterByDigits: Record<string, Intl.NumberFormat> = {};

  function formatNumber(value: number, maximumFractionDigits = 0, minimumFractionDigits = 0): string {
    const options = { maximumFractionDigits, minimumFractionDigits, useGrouping: false };
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    formatterByDigits[key] ??= new Intl.NumberFormat(localeTag, options);
    return formatterByDigits[key].format(value);
  }

  function appendUnit(numberText: string, unit: keyof typeof UNIT_SYMBOLS): string {
    return `${numberText}\u00A0${UNIT_SYMBOLS[unit]}`;
  }

  function formatTemperature(millicelsius: number): string {
    return appendUnit(formatNumber(fromMillicelsius(millicelsius, temperatureUnit), 2, 2), temperatureUnit);
  }

  function formatVolume(milliliters: number): string {
    return volumeUnit === 'milliliter'
      ? appendUnit(formatNumber(milliliters), volumeUnit)
      : appendUnit(formatNumber(milliliters / MILLILITERS_PER_FLUID_OUNCE, 1), volumeUnit);
  }

  function formatWeight(grams: number): string {
    if (weightUnit === 'kilogram') {
      return grams < GRAMS_PER_KILOGRAM
        ? appendUnit(formatNumber(grams), 'gram')
        : appendUnit(formatNumber(grams / GRAMS_PER_KILOGRAM, 2), 'kilogram');
    }
    const { pounds, ounces } = toPoundsAndOunces(grams);
    const ouncesText = appendUnit(formatNumber(ounces, 1), 'ounce');
    return pounds === 0 ? ouncesText : `${appendUnit(formatNumber(pounds), 'pound')} ${ouncesText}`;
  }

  function formatLength(millimeters: number): string {
    const millimetersPerUnit = lengthUnit === 'inch' ? MILLIMETERS_PER_INCH : MILLIMETERS_PER_CENTIMETER;
    return appendUnit(formatNumber(millimeters / millimetersPerUnit, 1), lengthUnit);
  }

  return { formatNumber, formatTemperature, formatVolume, formatWeight, formatLength };
}
