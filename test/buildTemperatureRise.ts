import { buildTemperatures } from './builders';
import { addDays } from '../src/domain/dates/localDate';

/** Six readings of 36.4 °C that end on `ovulationDate`, followed by three of 36.7 °C. */
export function buildTemperatureRise(ovulationDate) {
  return buildTemperatures(addDays(ovulationDate, -5), [...Array(6).fill(36_400), ...Array(3).fill(36_700)]);
}
