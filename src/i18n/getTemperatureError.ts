import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { MAXIMUM_TEMPERATURE_MILLICELSIUS, MINIMUM_TEMPERATURE_MILLICELSIUS } from '@/domain/units/temperature';

import type { Formats } from './createFormats';

export function getTemperatureError({ formatTemperature }: Formats): MessageDescriptor {
  const minimum = formatTemperature(MINIMUM_TEMPERATURE_MILLICELSIUS);
  const maximum = formatTemperature(MAXIMUM_TEMPERATURE_MILLICELSIUS);
  return msg`Enter a number from ${minimum} to ${maximum}.`;
}
