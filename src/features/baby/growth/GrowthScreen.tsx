import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import type { Baby } from '@/domain/baby/baby';
import { useBabyRecords } from '@/features/baby/babyHooks';
import { SexChips } from '@/features/baby/optionChips';
import { getBabyName } from '@/i18n/babyLabels';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { putRecord } from '@/storage/changes';
import { useRecord } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/screen/Screen';
import { ScreenList } from '@/ui/screen/ScreenList';
import { Text } from '@/ui/Text';
import { SECTION_GAP } from '@/ui/theme/metrics';

import { GrowthCard } from './GrowthCard';
import { MeasurementCard } from './MeasurementCard';

function PercentileNotice({ baby }: { baby: Baby }): ReactElement {
  const { t } = useLingui();
  const saveChanges = useSaveChanges();
  if (baby.sex) {
    return (
      <Notice
        tone="neutral"
        message={t`A percentile isn’t a grade. If the curve crosses two lines or lies outside them, ask your baby’s doctor or midwife. Ages aren’t corrected for an early birth.`}
      />
    );
  }
  return (
    <Notice icon={ChartSpline} message={t`The WHO curves differ for girls and boys. Choose one to see percentiles.`}>
      <SexChips
        value={undefined}
        onChange={(sex) => saveChanges([putRecord('babies', { ...baby, sex })], { undoMessage: t`Profile saved` })}
      />
    </Notice>
  );
}

function MeasurementList({ baby }: { baby: Baby }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const measurements = useBabyRecords('growthMeasurements', baby.id);
  const header = (
    <Column style={{ paddingTop: 8, paddingBottom: SECTION_GAP }}>
      <GrowthCard baby={baby} />
      <PercentileNotice baby={baby} />
    </Column>
  );
  return (
    <ScreenList
      visibleRowCount={4}
      data={[...measurements].reverse()}
      keyExtractor={(measurement) => measurement.id}
      renderItem={({ item }) => <MeasurementCard baby={baby} measurement={item} />}
      ListHeaderComponent={measurements.length > 0 ? header : undefined}
      ListEmptyComponent={
        <EmptyState
          icon={Ruler}
          tone="period"
          title={t`Nothing logged yet`}
          message={t`Start with the birth weight. Each measurement appears on the WHO growth curves.`}
        >
          <Button
            label={t`Add the birth weight`}
            variant="soft"
            onPress={() => navigation.navigate('MeasurementForm', { babyId: baby.id, date: baby.birthDate })}
          />
        </EmptyState>
      }
      ListFooterComponent={
        <Text variant="caption" color="textMuted" align="center" style={{ paddingVertical: SECTION_GAP }}>
          {t`Curves: WHO Child Growth Standards, World Health Organization, 2006–2007, from birth to 24 months.`}
        </Text>
      }
    />
  );
}

export function GrowthScreen({ route, navigation }: ScreenProps<'Growth'>): ReactElement {
  const { t, i18n } = useLingui();
  const { babyId } = route.params;
  const baby = useRecord('babies', babyId);
  const name = baby ? getBabyName(i18n, baby) : t`Baby`;
  return (
    <Screen
      title={t`Growth: ${name}`}
      isScrollable={false}
      footer={
        <Button
          label={t`Add a measurement`}
          icon={Plus}
          onPress={() => navigation.navigate('MeasurementForm', { babyId })}
        />
      }
    >
      {baby && <MeasurementList baby={baby} />}
    </Screen>
  );
}
