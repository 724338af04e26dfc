import { useLingui } from '@lingui/react/macro';
import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import type { ReactElement } from 'react';

import { CONFIDENCE_LABELS } from '@/i18n/cycleLabels';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';

import { ForecastUnavailable } from './ForecastUnavailable';
import { PlannerCard } from './PlannerCard';
import { PredictionList } from './PredictionList';

export function ForecastScreen({ navigation }: ScreenProps<'Forecast'>): ReactElement {
  const { t, i18n } = useLingui();
  const { status, predictions, confidence } = useCycleAnalysis();
  const hasForecast = predictions.length > 0 && (status === 'current' || status === 'due');
  return (
    <Screen title={t`Next 12 months`}>
      <PlannerCard />
      {hasForecast ? (
        <>
          <PredictionList />
          <ListRow
            icon={ChartNoAxesColumnIncreasing}
            title={i18n._(CONFIDENCE_LABELS[confidence])}
            subtitle={t`What these dates are based on`}
            onPress={() => navigation.navigate('Confidence')}
          />
        </>
      ) : (
        <ForecastUnavailable />
      )}
    </Screen>
  );
}
