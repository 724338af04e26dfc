import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type DayLog, isBleedingFlow } from '@/domain/dayLog/dayLog';
import { useToday } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { useUpdateDayLogs } from '@/storage/useUpdateDayLogs';
import { Card } from '@/ui/Card';
import { FlowTiles } from '@/ui/dayLog/FlowTiles';
import { MoodTiles } from '@/ui/dayLog/MoodTiles';
import { LabeledControl } from '@/ui/forms/LabeledControl';
import { InlineAction } from '@/ui/InlineAction';
import { Text } from '@/ui/Text';

import { TodayBleedingAdvice } from './TodayBleedingAdvice';

/** Today's bleeding and mood, each saved with one tap. */
export function RecoveryLog(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const updateDayLogs = useUpdateDayLogs();
  const { flow, mood, periodOverride } = useRecord('dayLogs', today) ?? {};

  function saveFields(fields: Partial<DayLog>): Promise<boolean> {
    return updateDayLogs([today], (dayLog) => ({ ...dayLog, ...fields }));
  }

  return (
    <Card
      title={t`How are you today?`}
      accessory={
        <InlineAction
          label={t`More`}
          spokenLabel={t`Edit today’s log`}
          onPress={() => navigation.navigate('DayLog', { date: today })}
        />
      }
    >
      <LabeledControl label={t`Bleeding`}>
        <FlowTiles
          label={t`Bleeding`}
          value={flow}
          onChange={(value) =>
            saveFields({ flow: value, periodOverride: isBleedingFlow(value) ? periodOverride : undefined })
          }
        />
        {flow === 'unspecified' && (
          <Text
            variant="caption"
            color="textMuted"
          >{t`Marked as a bleeding day. Add how heavy it was, if you like.`}</Text>
        )}
      </LabeledControl>
      <TodayBleedingAdvice />
      <LabeledControl label={t`Mood`}>
        <MoodTiles value={mood} onChange={(value) => saveFields({ mood: value })} />
      </LabeledControl>
    </Card>
  );
}
