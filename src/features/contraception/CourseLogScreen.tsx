import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { addDays, getLaterDate } from '@/domain/dates/localDate';
import { getMonthStart } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { useCourseLog } from '@/storage/contraceptionHooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';
import { SCREEN_GUTTER } from '@/ui/theme/metrics';

import { EventRow } from './EventRow';

export function CourseLogScreen({ route, navigation }: ScreenProps<'ContraceptionLog'>): ReactElement | null {
  const { t } = useLingui();
  const { formatDateTitle } = useFormats();
  const today = useToday();
  const { courseId } = route.params;
  const log = useCourseLog(courseId);
  if (!log) {
    return null;
  }
  const events = log.events.filter((event) => event.courseId === courseId).reverse();
  const { startDate, endDate } = log.course;
  const lastDate = getLaterDate(startDate, endDate ? addDays(endDate, -1) : today);
  return (
    <Screen
      title={t`Entries`}
      isScrollable={false}
      footer={
        <Button
          label={t`Add an entry`}
          icon={Plus}
          isDisabled={startDate > today}
          onPress={() => navigation.navigate('ContraceptionEntry', { courseId, date: lastDate })}
        />
      }
    >
      <FlashList
        data={events}
        keyExtractor={(event) => event.id}
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title={t`Nothing logged yet`}
            message={t`What you mark as done appears here. You can add earlier days too.`}
          />
        }
        renderItem={({ item: event, index }) => {
          const laterEvent = events[index - 1];
          const isFirstOfMonth = !laterEvent || getMonthStart(laterEvent.date) !== getMonthStart(event.date);
          return (
            <Column gap={10} style={{ paddingBottom: 8 }}>
              {isFirstOfMonth && <Section title={formatDateTitle(event.date, 'monthWithYear')} />}
              <EventRow event={event} />
            </Column>
          );
        }}
      />
    </Screen>
  );
}
