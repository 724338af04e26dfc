import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { findUpcomingPattern } from '@/domain/insights/findUpcomingPattern';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';

import { usePatterns } from './insightHooks';
import { PatternRow } from './PatternRow';

export function UpcomingPatternCard(): ReactElement | null {
  const { t } = useLingui();
  const { formatDateRange } = useFormats();
  const navigation = useNavigation();
  const upcomingPattern = findUpcomingPattern(usePatterns(), useCycleAnalysis(), useToday());
  if (!upcomingPattern) {
    return null;
  }
  const dates = formatDateRange(upcomingPattern.range);
  return (
    <PatternRow
      pattern={upcomingPattern.pattern}
      value={t`Possible ${dates}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Insights' })}
    />
  );
}
