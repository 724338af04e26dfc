import type { ReactElement } from 'react';

import type { PackDay } from '@/domain/contraception/packSchedule';
import { addDays } from '@/domain/dates/localDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** The formatted first days of the break and of the next pack. */
export function usePackDateTexts(packDay: PackDay): { breakDate: string; restartDate: string } {
  const { formatDate } = useFormats();
  const breakStartDate = addDays(packDay.packStartDate, packDay.activeDayCount);
  return {
    breakDate: formatDate(breakStartDate, 'long'),
    restartDate: formatDate(addDays(breakStartDate, packDay.breakDayCount), 'long'),
  };
}

export function PictureCaption({ parts }: { parts: (string | false)[] }): ReactElement {
  return (
    <Row isWrapping justify="center" gap={16} style={{ rowGap: 0 }}>
      {parts
        .filter((part) => part !== false)
        .map((part) => (
          <Text key={part} variant="caption" color="textMuted" align="center">
            {part}
          </Text>
        ))}
    </Row>
  );
}
