import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';

import type { CompletedCycle } from '@/domain/cycle/cyclePredicates';
import { estimateMissedStartDate } from '@/domain/review/missedPeriod';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Button, ButtonRow } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import type { PressHandler } from '@/ui/Touchable';

import { useSetCycleInclusion } from './useSetCycleInclusion';

type MissedPeriodQuestionProps = { cycle: CompletedCycle; onDismiss?: PressHandler };

export function MissedPeriodQuestion({ cycle, onDismiss }: MissedPeriodQuestionProps): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDate } = useFormats();
  const navigation = useNavigation();
  const setInclusion = useSetCycleInclusion(cycle);
  const missedDate = estimateMissedStartDate(cycle, useCycleAnalysis().usualLengthDays);
  const date = formatDate(missedDate, 'longWithYear');
  const length = i18n._(getDayCountMessage(cycle.lengthDays));
  return (
    <Notice
      icon={CalendarSearch}
      title={t`Is a period missing?`}
      message={t`One cycle lasted ${length}, far longer than usual, so it isn’t counted. Was there a period around ${date}?`}
      onDismiss={onDismiss}
    >
      <ButtonRow>
        <Button
          label={t`Add the dates`}
          size="small"
          onPress={() => navigation.navigate('EditPeriodDates', { date: missedDate })}
        />
        <Button label={t`No, count it`} variant="outline" size="small" onPress={() => setInclusion(true)} />
      </ButtonRow>
    </Notice>
  );
}
