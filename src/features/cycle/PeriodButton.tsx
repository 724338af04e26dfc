import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';

import { getPeriodAction, type PeriodAction } from '@/domain/cycle/getPeriodAction';
import { markNewPeriod, markPeriodDay } from '@/domain/dayLog/editBleeding';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useCycleHistory } from '@/storage/cycleHooks';
import { useUpdateDayLogs } from '@/storage/useUpdateDayLogs';
import { Button } from '@/ui/Button';

const ACTION_LABELS: Record<PeriodAction, MessageDescriptor> = {
  start: msg`Period started`,
  confirmStart: msg`Period started`,
  startOverdue: msg`Log period`,
  continue: msg`Still bleeding`,
  logBleeding: msg`Log bleeding`,
  edit: msg`Edit the days`,
};

export function PeriodButton(): ReactElement | null {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const updateDayLogs = useUpdateDayLogs();
  const action = getPeriodAction(useCycleAnalysis(), useCycleHistory(), today);
  if (action === null) {
    return null;
  }

  async function performAction(): Promise<void> {
    if (action === 'edit') {
      navigation.navigate('EditPeriodDates');
      return;
    }
    const undoMessage = action === 'logBleeding' ? t`Bleeding logged for today` : t`Period logged for today`;
    await updateDayLogs([today], action === 'confirmStart' ? markNewPeriod : markPeriodDay, { undoMessage });
  }

  return (
    <Button
      label={i18n._(ACTION_LABELS[action])}
      icon={Droplet}
      tone="period"
      variant={action === 'startOverdue' ? 'filled' : 'soft'}
      onPress={performAction}
    />
  );
}
