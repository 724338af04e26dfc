import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import type { ReactElement } from 'react';

import { isPeriodOverdue } from '@/domain/cycle/isPeriodOverdue';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Button, ButtonRow } from '@/ui/Button';

import { PeriodButton } from './PeriodButton';

export function CycleActions(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const { status } = useCycleAnalysis();
  if (isPeriodOverdue(status)) {
    return (
      <ButtonRow>
        <PeriodButton />
        <Button
          label={t`Log a pregnancy test`}
          icon={TestTube}
          variant="soft"
          onPress={() => navigation.navigate('DayLog', { date: today, leadingSection: 'tests' })}
        />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button label={t`Log today`} icon={Plus} onPress={() => navigation.navigate('DayLog', { date: today })} />
      <PeriodButton />
    </ButtonRow>
  );
}
