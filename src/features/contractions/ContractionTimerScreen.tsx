import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';

import { MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';
import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { analyzeContractions, hasContractionAlert } from '@/domain/pregnancy/analyzeContractions';
import { listFinishedContractions, measureContractions } from '@/domain/pregnancy/contraction';
import { getGestationalAge } from '@/domain/pregnancy/gestation';
import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { useToday } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';
import { useWakeLock } from '@/services/useWakeLock';
import { useOngoingPregnancy, usePregnancyEntries } from '@/storage/pregnancyHooks';
import { IconButton } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { WarningSignsLink } from '@/ui/pregnancy/WarningSignsLink';
import { Screen } from '@/ui/screen/Screen';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';
import { Text } from '@/ui/Text';

import { ContractionAlerts } from './ContractionAlerts';
import { ContractionButton } from './ContractionButton';
import { ContractionDial } from './ContractionDial';
import { ContractionRow } from './ContractionRow';
import { ContractionStatistics } from './ContractionStatistics';

const RECENT_CONTRACTION_COUNT = 3;

export function ContractionTimerScreen(): ReactElement {
  const pregnancy = useOngoingPregnancy();
  return pregnancy ? <ContractionTimer pregnancy={pregnancy} /> : <UnavailableScreen />;
}

function ContractionTimer({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const now = useNow(MILLISECONDS_PER_SECOND);
  const age = getGestationalAge(pregnancy, useToday());
  const contractions = measureContractions(usePregnancyEntries('contractions', pregnancy.id));
  const analysis = analyzeContractions(contractions, age, now);
  const isRunning = analysis.runningContraction !== undefined;
  const hasAlert = hasContractionAlert(analysis);
  // These rows show no date, so older contractions appear only in the history.
  const recentContractions = listFinishedContractions(contractions)
    .slice(0, RECENT_CONTRACTION_COUNT)
    .filter(({ startedAt }) => now - startedAt < MILLISECONDS_PER_DAY);
  useWakeLock(isRunning || analysis.latestRunStartedAt !== undefined);

  return (
    <Screen
      // Remounting scrolls to the top, where an alert appears.
      key={String(hasAlert)}
      title={t`Contractions`}
      titleAction={
        <IconButton
          label={t`All contractions`}
          icon={List}
          onPress={() => navigation.navigate('ContractionHistory', { pregnancyId: pregnancy.id })}
        />
      }
      footer={<ContractionButton pregnancyId={pregnancy.id} isRunning={isRunning} />}
    >
      <ContractionAlerts analysis={analysis} age={age} phoneNumber={pregnancy.phoneNumber} />
      <ContractionDial analysis={analysis} now={now} />
      <ContractionStatistics analysis={analysis} />
      {recentContractions.length > 0 && (
        <ListGroup>
          {recentContractions.map((contraction) => (
            <ContractionRow key={contraction.id} contraction={contraction} />
          ))}
        </ListGroup>
      )}
      <WarningSignsLink topic="pregnancy" />
      <Text
        variant="caption"
        color="textMuted"
        align="center"
      >{t`A timer can’t tell whether you’re in labor. Call whenever you’re unsure, and sooner if you’ve given birth before.`}</Text>
    </Screen>
  );
}
