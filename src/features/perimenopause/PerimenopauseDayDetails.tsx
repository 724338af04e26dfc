import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';

import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { findLastFlowDate } from '@/domain/dayLog/findLastFlowDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useProfile, useRecords } from '@/storage/readHooks';
import { ListRow } from '@/ui/ListRow';

/** In perimenopause mode, the time without bleeding up to the calendar's selected `date`. */
export function PerimenopauseDayDetails({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useLingui();
  const { formatDate } = useFormats();
  const { mode } = useProfile();
  const today = useToday();
  const dayLogs = useRecords('dayLogs');
  const lastFlowDate = mode === 'perimenopause' && date <= today ? findLastFlowDate(dayLogs, date) : undefined;
  if (lastFlowDate === undefined || lastFlowDate === date) {
    return null;
  }
  const dayCount = getDaysBetween(lastFlowDate, date);
  const lastDate = formatDate(lastFlowDate, 'longWithYear');
  return (
    <ListRow
      icon={Sunset}
      title={t({ message: plural(dayCount, { one: '# day without bleeding', other: '# days without bleeding' }) })}
      subtitle={t`Last logged on ${lastDate}`}
    />
  );
}
