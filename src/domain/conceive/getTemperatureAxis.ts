import { FEVER_MILLICELSIUS } from '@/domain/ovulation/findTemperatureRise';
import { fromMillicelsius, type TemperatureUnit } from '@/domain/units/temperature';

const DEFAULT_MILLICELSIUS = 36_300;
// The axis always has room for a rise, so that day-to-day noise is not magnified into one.
const MINIMUM_SPAN_MILLICELSIUS = 450;
const MAXIMUM_STEP_COUNT = 4;
const STEP_MULTIPLE_TENTHS = 2;

/** In degrees of the display unit. */
type TemperatureAxis = { minimum: number; maximum: number; step: number };

/** A fever lies above the axis, because including it would flatten every other reading. */
export function getTemperatureAxis(millicelsiusValues: readonly number[], unit: TemperatureUnit): TemperatureAxis {
  const values = millicelsiusValues.filter((millicelsius) => millicelsius < FEVER_MILLICELSIUS);
  const lowestMillicelsius = values.length > 0 ? Math.min(...values) : DEFAULT_MILLICELSIUS;
  const highestMillicelsius = Math.max(...values, lowestMillicelsius + MINIMUM_SPAN_MILLICELSIUS);
  const lowestTenths = fromMillicelsius(lowestMillicelsius, unit) * 10;
  const highestTenths = fromMillicelsius(highestMillicelsius, unit) * 10;
  const stepTenths =
    Math.ceil((highestTenths - lowestTenths) / MAXIMUM_STEP_COUNT / STEP_MULTIPLE_TENTHS) * STEP_MULTIPLE_TENTHS;
  return {
    minimum: (Math.floor(lowestTenths / stepTenths) * stepTenths) / 10,
    maximum: (Math.ceil(highestTenths / stepTenths) * stepTenths) / 10,
    step: stepTenths / 10,
  };
}
