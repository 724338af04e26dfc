import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';

import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function StaleLogNotice(): ReactElement | null {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { status, predictions } = useCycleAnalysis();
  if (status !== 'stale') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={CalendarSearch}
      title={t`Are any periods missing?`}
      message={t`None has been logged for a while. Add the ones you remember, and predictions will catch up.`}
    >
      <Button
        label={t`Add missed periods`}
        tone="warning"
        size="small"
        onPress={() => navigation.navigate('EditPeriodDates', { date: predictions[0]?.startDate })}
      />
    </Notice>
  );
}
