import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { describeDay } from '@/domain/cycle/describeDay';
import type { LocalDate } from '@/domain/dates/localDate';
import { getYear } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useCycleHistory } from '@/storage/cycleHooks';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { PageTitle } from '@/ui/screen/PageTitle';

export function DayLogHeader({ date }: { date: LocalDate }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatDateTitle } = useFormats();
  const today = useToday();
  const { cycleDay } = describeDay(useCycleAnalysis(), useCycleHistory(), date);
  return (
    <Row>
      <Column isFlexible>
        <PageTitle
          overline={cycleDay === null ? t`Day log` : t`Cycle day ${cycleDay}`}
          title={formatDateTitle(date, getYear(date) === getYear(today) ? 'longWithWeekday' : 'longWithYear')}
        />
      </Column>
      <IconButton label={t`Close`} icon={X} variant="soft" onPress={() => navigation.goBack()} />
    </Row>
  );
}
