import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { TemperatureSummary } from '@/domain/conceive/describeTemperatures';
import type { Formats } from '@/i18n/createFormats';

export function getDaysPastOvulationMessage(dayCount: number): MessageDescriptor {
  return msg({ message: plural(dayCount, { one: '# day past ovulation', other: '# days past ovulation' }) });
}

export function getTemperatureSummaryMessage(summary: TemperatureSummary, { formatDate }: Formats): MessageDescriptor {
  switch (summary.status) {
    case 'risen': {
      const date = formatDate(summary.rise.firstHighDate, 'short');
      return msg`Rose on ${date}`;
    }
    case 'needsReadings': {
      const { missingReadingCount } = summary;
      return msg({
        message: plural(missingReadingCount, {
          one: 'At least # more reading is needed to confirm a rise.',
          other: 'At least # more readings are needed to confirm a rise.',
        }),
      });
    }
    case 'awaitingRise':
      return msg`No lasting rise yet. It takes 3 higher readings in a row.`;
    case 'tooFewReadings':
      return msg`This cycle has too few readings to show a rise.`;
    case 'noRise':
      return msg`No lasting rise in this cycle. That happens now and then, even with ovulation.`;
    case 'paused':
      return msg`Ovulation can be confirmed again after your next natural period.`;
    case 'hormones':
      return msg`On hormonal birth control, temperature can’t confirm ovulation.`;
  }
}
