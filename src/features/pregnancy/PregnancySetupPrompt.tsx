import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function PregnancySetupPrompt(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Sprout}
      tone="fertile"
      title={t`How far along are you?`}
      message={t`One date is enough to work out your week and your due date.`}
    >
      <Button label={t`Add your dates`} icon={CalendarDays} onPress={() => navigation.navigate('PregnancySetup')} />
    </EmptyState>
  );
}
