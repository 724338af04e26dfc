import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';
import { analyzeContractions, hasContractionAlert } from '@/domain/pregnancy/analyzeContractions';
import { measureContractions } from '@/domain/pregnancy/contraction';
import { getGestationalAge } from '@/domain/pregnancy/gestation';
import type { Contraction, Pregnancy } from '@/domain/pregnancy/pregnancy';
import { useToday } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';
import { usePregnancyEntries } from '@/storage/pregnancyHooks';

import { ContractionAlerts } from './ContractionAlerts';

/** Mounted only while Home is focused, so that an alert is not announced twice while the timer screen is open. */
export function HomeContractionAlert({ pregnancy }: { pregnancy: Pregnancy }): ReactElement | null {
  const isFocused = useIsFocused();
  const contractions = usePregnancyEntries('contractions', pregnancy.id);
  return isFocused && contractions.length > 0 ? (
    <CurrentAlert pregnancy={pregnancy} contractions={contractions} />
  ) : null;
}

type CurrentAlertProps = { pregnancy: Pregnancy; contractions: readonly Contraction[] };

function CurrentAlert({ pregnancy, contractions }: CurrentAlertProps): ReactElement | null {
  const now = useNow(MILLISECONDS_PER_SECOND);
  const age = getGestationalAge(pregnancy, useToday());
  const analysis = analyzeContractions(measureContractions(contractions), age, now);
  return hasContractionAlert(analysis) ? (
    <ContractionAlerts analysis={analysis} age={age} phoneNumber={pregnancy.phoneNumber} />
  ) : null;
}
