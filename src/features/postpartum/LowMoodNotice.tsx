import { useLingui } from '@lingui/react/macro';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';

import { hasPersistentLowMood } from '@/domain/baby/hasPersistentLowMood';
import { useToday } from '@/services/TodayProvider';
import { useCycleHistory } from '@/storage/cycleHooks';
import { Notice } from '@/ui/Notice';

export function LowMoodNotice(): ReactElement | null {
  const { t } = useLingui();
  const today = useToday();
  const { dayLogs } = useCycleHistory();
  return hasPersistentLowMood(dayLogs, today) ? (
    <Notice
      icon={HeartHandshake}
      title={t`You don’t have to manage this alone`}
      message={t`You’ve logged feeling sad or anxious on several days. Talk to your doctor or midwife this week. If you think of harming yourself or anyone else, call emergency services now.`}
    />
  ) : null;
}
