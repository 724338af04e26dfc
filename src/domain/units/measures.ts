export const MILLILITERS_PER_FLUID_OUNCE = 29.5735295625;
export const GRAMS_PER_OUNCE = 28.349523125;
export const GRAMS_PER_KILOGRAM = 1000;
export const OUNCES_PER_POUND = 16;
export const MILLIMETERS_PER_INCH = 25.4;
export const MILLIMETERS_PER_CENTIMETER = 10;

/** Rounds to a tenth of an ounce. */
export function toPoundsAndOunces(grams: number): { pounds: number; ounces: number } {
  const ounceTenths = Math.round((grams / GRAMS_PER_OUNCE) * 10);
  const tenthsPerPound = OUNCES_PER_POUND * 10;
  return { pounds: Math.floor(ounceTenths / tenthsPerPound), ounces: (ounceTenths % tenthsPerPound) / 10 };
}
