import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import BabyIcon from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';

import type { Baby } from '@/domain/baby/baby';
import { DAYS_PER_WEEK } from '@/domain/dates/localDate';
import { getBabyName } from '@/i18n/babyLabels';
import { EmptyState } from '@/ui/EmptyState';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { InlineAction } from '@/ui/InlineAction';
import { Section } from '@/ui/Section';

import { useBabySelection, useRecentCareDays } from './babyHooks';
import { CARE_CATEGORIES } from './careCategories';
import { GrowthCard } from './growth/GrowthCard';
import { DailyAverages } from './insights/DailyAverages';
import { DailyTotalsCard } from './insights/DailyTotalsCard';

const CHART_DAY_COUNT = 14;

function CareInsights({ baby }: { baby: Baby }): ReactElement {
  const { t, i18n } = useLingui();
  const days = useRecentCareDays(baby.id, CHART_DAY_COUNT);
  // Today and the day of birth are shorter than a full day, and would lower the averages.
  const fullDays = days.slice(-DAYS_PER_WEEK - 1, -1).filter((day) => day.date > baby.birthDate);
  if (!days.some((day) => CARE_CATEGORIES.some((category) => day[category].length > 0))) {
    return (
      <EmptyState
        icon={BabyIcon}
        title={t`No entries in the last two weeks`}
        message={t`Log feeds, diapers or sleep on the Today tab to see daily totals here.`}
      />
    );
  }
  return (
    <Section title={getBabyName(i18n, baby)} subtitle={t`The last 7 full days, leaving out days with no entries`}>
      <DailyAverages days={fullDays} />
      <DailyTotalsCard days={days} />
    </Section>
  );
}

export function BabyInsights(): ReactElement | null {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { babies, selectedBaby, selectBaby } = useBabySelection();
  if (!selectedBaby) {
    return null;
  }
  return (
    <>
      {babies.length > 1 && (
        <SegmentedControl
          label={t`Baby`}
          options={babies.map((baby) => ({ value: baby.id, label: getBabyName(i18n, baby) }))}
          value={selectedBaby.id}
          onChange={selectBaby}
        />
      )}
      <CareInsights baby={selectedBaby} />
      <Section
        title={t`Growth`}
        accessory={
          <InlineAction
            label={t`Measurements`}
            onPress={() => navigation.navigate('Growth', { babyId: selectedBaby.id })}
          />
        }
      >
        <GrowthCard baby={selectedBaby} />
      </Section>
    </>
  );
}
