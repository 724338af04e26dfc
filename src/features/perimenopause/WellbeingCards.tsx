import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { DayLog } from '@/domain/dayLog/dayLog';
import { useToday } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { useUpdateDayLogs } from '@/storage/useUpdateDayLogs';
import { Card } from '@/ui/Card';
import { MoodTiles } from '@/ui/dayLog/MoodTiles';
import { SleepQualityControl } from '@/ui/dayLog/SleepQualityControl';

/** Today's sleep quality and mood, saved on each tap. */
export function WellbeingCards(): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const todayLog = useRecord('dayLogs', today);
  const updateDayLogs = useUpdateDayLogs();

  function saveFields(fields: Partial<DayLog>): Promise<boolean> {
    return updateDayLogs([today], (dayLog) => ({ ...dayLog, ...fields }));
  }

  return (
    <>
      <Card title={t`How did you sleep?`}>
        <SleepQualityControl value={todayLog?.sleepQuality} onChange={(sleepQuality) => saveFields({ sleepQuality })} />
      </Card>
      <Card title={t`How do you feel?`}>
        <MoodTiles value={todayLog?.mood} onChange={(mood) => saveFields({ mood })} />
      </Card>
    </>
  );
}
