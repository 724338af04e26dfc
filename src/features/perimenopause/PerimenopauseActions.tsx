import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { addHotFlash } from '@/domain/perimenopause/addHotFlash';
import { useToday } from '@/services/TodayProvider';
import { useUpdateDayLogs } from '@/storage/useUpdateDayLogs';
import { Button, ButtonRow } from '@/ui/Button';

export function PerimenopauseActions(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const updateDayLogs = useUpdateDayLogs();
  return (
    <ButtonRow>
      <Button
        label={t`Hot flash`}
        spokenLabel={t`Log a hot flash`}
        icon={Flame}
        onPress={() => updateDayLogs([today], addHotFlash, { undoMessage: t`Hot flash logged` })}
      />
      <Button
        label={t`Log today`}
        icon={Plus}
        variant="soft"
        onPress={() => navigation.navigate('DayLog', { date: today })}
      />
    </ButtonRow>
  );
}
