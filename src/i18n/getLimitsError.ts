import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Limits } from '@/domain/units/limits';

export function getLimitsError(limits: Limits, formatQuantity: (quantity: number) => string): MessageDescriptor {
  const minimum = formatQuantity(limits.minimum);
  const maximum = formatQuantity(limits.maximum);
  return msg`Enter a number from ${minimum} to ${maximum}.`;
}
