import { useLingui } from '@lingui/react/macro';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type FertileDay, getBestDays, listFertileDays } from '@/domain/conceive/bestDays';
import type { Ovulation } from '@/domain/ovulation/ovulation';
import { FERTILE_WINDOW_CAVEAT, OVULATION_EVIDENCE_MESSAGES } from '@/i18n/cycleLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useRecords } from '@/storage/readHooks';
import { useUpdateDayLogs } from '@/storage/useUpdateDayLogs';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const TALLEST_BAR_HEIGHT = 84;
const RANK_STEP_HEIGHT = 9;

function FertileDayBar({ day }: { day: FertileDay }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const today = useToday();
  const updateDayLogs = useUpdateDayLogs();
  const { date, rank, isBestDay, hadIntercourse } = day;
  const label = joinLabels(formatDate(date, 'long'), isBestDay ? t`One of your best days` : t`Fertile window`);
  const barStyle = {
    height: TALLEST_BAR_HEIGHT - (rank - 1) * RANK_STEP_HEIGHT,
    backgroundColor: isBestDay ? colors.fertile : colors.fertileSoft,
  };

  function toggleIntercourse(): Promise<boolean> {
    return updateDayLogs([date], (dayLog) => ({ ...dayLog, hadIntercourse: hadIntercourse ? undefined : true }), {
      undoMessage: hadIntercourse ? t`Intercourse removed` : t`Intercourse logged`,
    });
  }

  const content = (
    <>
      <View style={[styles.bar, barStyle]}>
        {date <= today && (
          <View style={!hadIntercourse && styles.unloggedIcon}>
            <Icon icon={Heart} size={17} color={isBestDay ? 'onAccent' : 'fertile'} isFilled={hadIntercourse} />
          </View>
        )}
      </View>
      <View style={[styles.date, date === today && { backgroundColor: colors.text }]}>
        <Text
          variant={date === today ? 'captionStrong' : 'caption'}
          color={date === today ? 'surface' : 'textMuted'}
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDate(date, 'day')}
        </Text>
      </View>
    </>
  );
  return date > today ? (
    <View accessible aria-label={label} style={styles.day}>
      {content}
    </View>
  ) : (
    <Touchable
      role="checkbox"
      label={joinLabels(t`Intercourse`, label)}
      aria-checked={hadIntercourse}
      onPress={toggleIntercourse}
      style={styles.day}
    >
      {content}
    </Touchable>
  );
}

export function BestDaysCard({ ovulation }: { ovulation: Ovulation }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDateRange } = useFormats();
  const today = useToday();
  const days = listFertileDays(ovulation.date, useRecords('dayLogs'));
  const dayCount = days.filter((day) => day.isBestDay && day.hadIntercourse).length;
  const hint = days.some((day) => day.date <= today) ? t`Tap a day to log intercourse` : t`Taller means more fertile`;
  return (
    <Card
      title={t`Best days`}
      subtitle={dayCount > 0 ? t`Intercourse on ${dayCount} of the best 3` : hint}
      accessory={<Tag tone="fertile" label={formatDateRange(getBestDays(ovulation.date))} />}
    >
      <Row gap={0} align="stretch" style={styles.days}>
        {days.map((day) => (
          <FertileDayBar key={day.date} day={day} />
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        {`${i18n._(OVULATION_EVIDENCE_MESSAGES[ovulation.evidence])} ${i18n._(FERTILE_WINDOW_CAVEAT)}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -3 },
  day: { flex: 1, justifyContent: 'flex-end', gap: 5, paddingHorizontal: 3 },
  bar: { borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  unloggedIcon: { opacity: 0.45 },
  date: { alignSelf: 'center', minWidth: 28, borderRadius: 11, paddingVertical: 1 },
});
