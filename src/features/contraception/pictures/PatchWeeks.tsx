import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { isPatchWeekLogged } from '@/domain/contraception/isPatchWeekLogged';
import type { PackDay } from '@/domain/contraception/packSchedule';
import { addDays, DAYS_PER_WEEK } from '@/domain/dates/localDate';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Grid, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CONTROL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { useHasLargeText } from '@/ui/useHasLargeText';
import { useIsCompact } from '@/ui/useIsCompact';

import { MethodIllustration } from './MethodIllustration';
import { PictureCaption } from './PictureCaption';
import { usePackDateTexts } from './usePackDateTexts';

const WEEK_NUMBERS = [1, 2, 3, 4];

type PatchWeeksProps = { log: CourseLog; packDay: PackDay };

function WeekTile({ log, packDay, weekNumber }: PatchWeeksProps & { weekNumber: number }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const firstDayIndex = (weekNumber - 1) * DAYS_PER_WEEK;
  const startDate = addDays(packDay.packStartDate, firstDayIndex);
  const elapsedDayCount = packDay.dayNumber - firstDayIndex;
  const isCurrent = elapsedDayCount >= 1 && elapsedDayCount <= DAYS_PER_WEEK;
  const isBreak = firstDayIndex >= packDay.activeDayCount;
  const isLogged = isPatchWeekLogged(log, startDate);
  const title = isBreak ? t`Break` : t`Week ${weekNumber}`;
  return (
    <Column
      accessible
      role="img"
      aria-label={joinLabels(
        title,
        formatDate(startDate, 'long'),
        isCurrent && t`This week`,
        isLogged && t({ message: 'Done', context: 'completed task' }),
      )}
      align="center"
      gap={8}
      style={[
        styles.tile,
        { backgroundColor: colors.surface, borderColor: isCurrent ? colors.accent : colors.surface },
      ]}
    >
      <Column gap={0} align="center">
        <Text variant="captionStrong">{title}</Text>
        <Text variant="footnote" color="textMuted">
          {formatDate(startDate, 'short')}
        </Text>
      </Column>
      <View>
        {isBreak ? (
          <View style={[styles.emptyPatch, { borderColor: colors.textMuted }]} />
        ) : (
          <MethodIllustration method="patch" size={56} />
        )}
        {isLogged && (
          <View style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.surface }]}>
            <Icon icon={Check} size={13} color="onAccent" />
          </View>
        )}
      </View>
      <Row gap={2.5}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => (
          <View
            key={dayIndex}
            style={[styles.day, { backgroundColor: dayIndex < elapsedDayCount ? colors.accent : colors.border }]}
          />
        ))}
      </Row>
    </Column>
  );
}

export function PatchWeeks(props: PatchWeeksProps): ReactElement {
  const { t } = useLingui();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const { breakDate, restartDate } = usePackDateTexts(props.packDay);
  return (
    <Card tone="accent" style={{ paddingHorizontal: 12, paddingTop: 12 }}>
      <Grid minimumItemWidth={isCompact && !hasLargeText ? 100 : 64} gap={6}>
        {WEEK_NUMBERS.map((weekNumber) => (
          <WeekTile key={weekNumber} weekNumber={weekNumber} {...props} />
        ))}
      </Grid>
      <PictureCaption parts={[t`Break from ${breakDate}`, t`New patch on ${restartDate}`]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: CONTROL_RADIUS, borderWidth: 2, paddingVertical: 14 },
  emptyPatch: { width: 40, height: 40, margin: 8, borderRadius: 11, borderWidth: 1, borderStyle: 'dashed' },
  badge: { position: 'absolute', top: -2, right: -2, padding: 3, borderRadius: 12, borderWidth: 2 },
  day: { width: 5, height: 10, borderRadius: 2.5 },
});
