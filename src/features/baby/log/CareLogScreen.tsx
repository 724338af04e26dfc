import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { describeCareDay } from '@/domain/baby/describeCareDay';
import { listEntryDates } from '@/domain/baby/listEntryDates';
import { useCareEntries, useClockReading } from '@/features/baby/babyHooks';
import { CARE_CATEGORIES, CATEGORY_DEFINITIONS } from '@/features/baby/careCategories';
import { getBabyName } from '@/i18n/babyLabels';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useRecord } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SCREEN_GUTTER } from '@/ui/theme/metrics';

import { CareDaySection } from './CareDaySection';

export function CareLogScreen({ route, navigation }: ScreenProps<'CareLog'>): ReactElement {
  const { t, i18n } = useLingui();
  const { babyId, category, date: initialDate } = route.params;
  const { icon, tone, addLabel, emptyMessage, formRouteName } = CATEGORY_DEFINITIONS[category];
  const baby = useRecord('babies', babyId);
  const entries = useCareEntries(babyId);
  const clock = useClockReading();
  const dates = listEntryDates(entries, category, clock);
  const initialIndex = initialDate === undefined ? 0 : dates.findIndex((date) => date <= initialDate);
  return (
    <Screen
      title={baby ? getBabyName(i18n, baby) : t`Baby`}
      isScrollable={false}
      header={
        <SegmentedControl
          label={t`Feeds, diapers and sleep`}
          options={CARE_CATEGORIES.map((value) => ({ value, label: i18n._(CATEGORY_DEFINITIONS[value].label) }))}
          value={category}
          onChange={(value) => navigation.setParams({ category: value })}
        />
      }
      footer={
        <Button label={i18n._(addLabel)} icon={Plus} onPress={() => navigation.navigate(formRouteName, { babyId })} />
      }
    >
      <FlashList
        key={category}
        data={dates}
        keyExtractor={(date) => date}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        // A new day is inserted at the top, where it should become visible.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: SCREEN_GUTTER }}
        renderItem={({ item: date }) => (
          <CareDaySection day={describeCareDay(entries, date, clock)} category={category} now={clock.now} />
        )}
        ListEmptyComponent={
          <EmptyState icon={icon} tone={tone} title={t`Nothing logged yet`} message={i18n._(emptyMessage)} />
        }
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER }}
      />
    </Screen>
  );
}
