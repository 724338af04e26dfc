import { useLingui } from '@lingui/react/macro';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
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
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { Screen } from '@/ui/screen/Screen';
import { ScreenList } from '@/ui/screen/ScreenList';

import { CareDaySection } from './CareDaySection';

export function CareLogScreen({ route, navigation }: ScreenProps<'CareLog'>): ReactElement {
  const { t, i18n } = useLingui();
  const { babyId, category, date: latestDate } = route.params;
  const { icon, tone, addLabel, emptyMessage, formRouteName } = CATEGORY_DEFINITIONS[category];
  const baby = useRecord('babies', babyId);
  const entries = useCareEntries(babyId);
  const clock = useClockReading();
  const dates = listEntryDates(entries, category, clock);
  const visibleDates = dates.filter((date) => latestDate === undefined || date <= latestDate);

  function showLaterDays(): void {
    navigation.setParams({ date: undefined });
  }

  function addEntry(): void {
    showLaterDays();
    navigation.navigate(formRouteName, { babyId });
  }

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
      footer={<Button label={i18n._(addLabel)} icon={Plus} onPress={addEntry} />}
    >
      <ScreenList
        visibleRowCount={2}
        key={category}
        data={visibleDates}
        keyExtractor={(date) => date}
        ListHeaderComponent={
          visibleDates.length < dates.length ? (
            <Button label={t`Show later days`} icon={ChevronUp} variant="text" onPress={showLaterDays} />
          ) : undefined
        }
        renderItem={({ item: date }) => (
          <CareDaySection day={describeCareDay(entries, date, clock)} category={category} now={clock.now} />
        )}
        ListEmptyComponent={
          <EmptyState icon={icon} tone={tone} title={t`Nothing logged yet`} message={i18n._(emptyMessage)} />
        }
      />
    </Screen>
  );
}
