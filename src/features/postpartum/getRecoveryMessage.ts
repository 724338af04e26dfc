import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { POSTPARTUM_PAUSE_DAYS } from '@/domain/cycle/listInterruptions';
import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';

const EARLY_RECOVERY_DAYS = 14;

/** The messages mention no baby and assume no feeling about the birth. */
export function getRecoveryMessage(birthDate: LocalDate, today: LocalDate): MessageDescriptor {
  const dayCount = getDaysBetween(birthDate, today);
  if (dayCount < EARLY_RECOVERY_DAYS) {
    return msg`Bleeding, cramps and soreness are usual now, and should ease day by day. Rest when you can.`;
  }
  return dayCount <= POSTPARTUM_PAUSE_DAYS
    ? msg`Bleeding usually gets lighter over these weeks. It’s a good time to book your own checkup.`
    : msg`Recovery has no deadline. Pain, leaking or low mood can be treated, so tell your doctor or midwife.`;
}
