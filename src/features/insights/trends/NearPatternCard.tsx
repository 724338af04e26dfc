import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { findNearPattern } from '@/domain/insights/findNearPattern';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';

import { usePatterns } from './insightHooks';
import { PatternRow } from './PatternRow';

export function NearPatternCard(): ReactElement | null {
  const { t } = useLingui();
  const { formatDateRange } = useFormats();
  const navigation = useNavigation();
  const nearPattern = findNearPattern(usePatterns(), useCycleAnalysis(), useToday());
  if (!nearPattern) {
    return null;
  }
  const dates = formatDateRange(nearPattern.range);
  return (
    <PatternRow
      pattern={nearPattern.pattern}
      value={t`Possible ${dates}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Insights' })}
    />
  );
}
