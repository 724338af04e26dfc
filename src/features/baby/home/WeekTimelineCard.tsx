import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Baby } from '@/domain/baby/baby';
import type { CareDay } from '@/domain/baby/describeCareDay';
import { DAYS_PER_WEEK } from '@/domain/dates/localDate';
import { useRecentCareDays } from '@/features/baby/babyHooks';
import { CATEGORY_DEFINITIONS } from '@/features/baby/careCategories';
import { formatDayTotals } from '@/features/baby/careText';
import { DayTimelineAxis, DayTimeline } from '@/features/baby/DayTimeline';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

const CHART_CATEGORIES = ['sleeps', 'feeds'] as const;
const WEEKDAY_WIDTH = 22;

function TimelineLegend(): ReactElement {
  const { i18n } = useLingui();
  const { colors } = useTheme();
  return (
    <Row aria-hidden isWrapping gap={10}>
      {CHART_CATEGORIES.map((category) => {
        const { label, tone } = CATEGORY_DEFINITIONS[category];
        return (
          <Row key={category} gap={4}>
            <View
              style={[
                styles.marker,
                { width: category === 'sleeps' ? 14 : 7, backgroundColor: colors[TONES[tone].strong] },
              ]}
            />
            <Text variant="caption" color="textMuted">
              {i18n._(label)}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}

function TimelineRow({ day }: { day: CareDay }): ReactElement {
  const { i18n } = useLingui();
  const formats = useFormats();
  const isToday = day.date === useToday();
  const totalTexts = new Set(CHART_CATEGORIES.map((category) => formatDayTotals(i18n, formats, day, category)));
  return (
    <Row accessible role="img" aria-label={joinLabels(formats.formatDate(day.date, 'weekday'), ...totalTexts)} gap={0}>
      <Text variant="footnote" color={isToday ? 'text' : 'textMuted'} allowFontScaling={false} style={styles.weekday}>
        {formats.formatDateTitle(day.date, 'weekdayNarrow')}
      </Text>
      <Column isFlexible>
        <DayTimeline day={day} categories={CHART_CATEGORIES} />
      </Column>
    </Row>
  );
}

export function WeekTimelineCard({ baby }: { baby: Baby }): ReactElement {
  const { t } = useLingui();
  const days = useRecentCareDays(baby.id, DAYS_PER_WEEK).filter((day) => day.date >= baby.birthDate);
  return (
    <Card title={t`Last 7 days`} accessory={<TimelineLegend />} gap={6} style={{ paddingTop: 14, paddingBottom: 12 }}>
      <View>
        {days.map((day) => (
          <TimelineRow key={day.date} day={day} />
        ))}
        <View style={styles.axis}>
          <DayTimelineAxis />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: { height: 7, borderRadius: 3.5 },
  weekday: { width: WEEKDAY_WIDTH },
  axis: { marginLeft: WEEKDAY_WIDTH, marginTop: 2 },
});
