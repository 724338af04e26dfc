import type { ReactElement } from 'react';

import type { PackDay } from '@/domain/contraception/packSchedule';
import { addDays } from '@/domain/dates/localDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

/** The formatted first days of the break and of the next pack. */
export function usePackDateTexts(packDay: PackDay): { breakDate: string; restartDate: string } {
  const { formatDate } = useFormats();
  const breakStartDate = addDays(packDay.packStartDate, packDay.activeDayCount);
  return {
    breakDate: formatDate(breakStartDate, 'short'),
    restartDate: formatDate(addDays(breakStartDate, packDay.breakDayCount), 'short'),
  };
}

export function PictureCaption({ parts }: { parts: (string | false)[] }): ReactElement {
  const separator = useIsCompact() ? '\n' : ' · ';
  return (
    <Text variant="caption" color="textMuted" align="center">
      {parts.filter(Boolean).join(separator)}
    </Text>
  );
}
