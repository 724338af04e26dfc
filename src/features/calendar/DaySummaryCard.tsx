import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { describeDay } from '@/domain/cycle/describeDay';
import type { LocalDate } from '@/domain/dates/localDate';
import { PHASE_LABELS } from '@/i18n/cycleLabels';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useCycleHistory } from '@/storage/cycleHooks';
import { useRecord } from '@/storage/readHooks';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { DayLogSummary } from '@/ui/dayLog/DayLogSummary';
import { Column, Row } from '@/ui/layout';
import { Subtitle } from '@/ui/Subtitle';
import { Text } from '@/ui/Text';

import { DAY_MARK_STYLES } from './dayMarkStyles';
import { useDayMarks } from './useDayMarks';

/** The cycle day and phase of a past `date`, or the prediction for a future one. Undefined when there is neither. */
function useDayCaption(date: LocalDate): string | undefined {
  const { t, i18n } = useLingui();
  const today = useToday();
  const mark = useDayMarks({ startDate: date, endDate: date }).get(date);
  const { cycleDay, phase } = describeDay(useCycleAnalysis(), useCycleHistory(), date);
  if (date > today) {
    return mark && i18n._(DAY_MARK_STYLES[mark].spokenLabel);
  }
  return joinDetails(cycleDay !== null && t`Cycle day ${cycleDay}`, phase && i18n._(PHASE_LABELS[phase]));
}

export function DaySummaryCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatDate, formatDateTitle } = useFormats();
  const today = useToday();
  const dayLog = useRecord('dayLogs', date);
  const caption = useDayCaption(date);
  const dayAndMonth = formatDate(date, 'long');
  return (
    <Card>
      <Row>
        <Column gap={0} isFlexible>
          <Text variant="heading" role="heading">
            {date === today ? t`Today, ${dayAndMonth}` : formatDateTitle(date, 'longWithWeekday')}
          </Text>
          <Subtitle text={caption} />
        </Column>
        {date <= today && (
          <IconButton
            label={dayLog ? t`Edit this day` : t`Log this day`}
            icon={dayLog ? Pencil : Plus}
            variant="soft"
            tone="accent"
            onPress={() => navigation.navigate('DayLog', { date })}
          />
        )}
      </Row>
      {dayLog ? (
        <DayLogSummary dayLog={dayLog} />
      ) : (
        <Text color="textMuted">{date <= today ? t`Nothing logged yet` : t`You can log this day when it comes.`}</Text>
      )}
    </Card>
  );
}
