import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  addDays,
  DAYS_PER_WEEK,
  getDaysBetween,
  getRangeEndingOn,
  listDates,
  type LocalDate,
} from '@/domain/dates/localDate';
import { getDayOfMonth } from '@/domain/dates/months';
import { isBleedingFlow, isDayLogEmpty } from '@/domain/dayLog/dayLog';
import type { DayLogDraft } from '@/domain/dayLog/dayLogDraft';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { Row } from '@/ui/layout';
import { SwipeArea } from '@/ui/SwipeArea';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, CONTROL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

type StripDayProps = {
  date: LocalDate;
  draft: DayLogDraft | undefined;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
};

function StripDay({ date, draft, isSelected, onSelect }: StripDayProps): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDate, formatDateTitle } = useFormats();
  const storedDayLog = useRecord('dayLogs', date);
  const dayLog = draft ?? storedDayLog;
  const hasLog = dayLog !== undefined && !isDayLogEmpty(dayLog);
  const dotColor = isBleedingFlow(dayLog?.flow) ? colors.period : colors.textMuted;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={joinLabels(formatDate(date, 'longWithWeekday'), hasLog && t`Has a log`)}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.text }]}
    >
      <Text
        variant="footnote"
        color={isSelected ? 'background' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDateTitle(date, 'weekdayNarrow')}
      </Text>
      <Text variant="label" color={isSelected ? 'background' : 'text'} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {getDayOfMonth(date)}
      </Text>
      <View style={[styles.dot, hasLog && { backgroundColor: isSelected ? colors.background : dotColor }]} />
    </Touchable>
  );
}

type DayStripProps = {
  selectedDate: LocalDate;
  drafts: readonly DayLogDraft[];
  onSelect: (date: LocalDate) => void;
};

/** The seven days around `selectedDate`, in weeks counted back from today. Swiping moves by a week. */
export function DayStrip({ selectedDate, drafts, onSelect }: DayStripProps): ReactElement {
  const today = useToday();
  const endDate = addDays(selectedDate, getDaysBetween(selectedDate, today) % DAYS_PER_WEEK);

  return (
    <SwipeArea onSwipe={(step) => onSelect(addDays(selectedDate, step * DAYS_PER_WEEK))}>
      <Row gap={0} role="tablist">
        {listDates(getRangeEndingOn(endDate, DAYS_PER_WEEK)).map((date) => (
          <StripDay
            key={date}
            date={date}
            draft={drafts.find((draft) => draft.date === date)}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        ))}
      </Row>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6, borderRadius: CONTROL_RADIUS },
  dot: { width: 5, height: 5, borderRadius: 3 },
});
