import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK, getDaysBetween } from '@/domain/dates/localDate';
import { clampWeekNumber, getDueDate, getDueGestationalDay, getGestationalAge } from '@/domain/pregnancy/gestation';
import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { formatGestationalAge } from '@/i18n/pregnancyLabels';
import { useToday } from '@/services/TodayProvider';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { Touchable } from '@/ui/Touchable';
import { useIsCompact } from '@/ui/useIsCompact';

import { getSizeComparison } from './getSizeComparison';
import { SizePicture } from './SizePicture';
import { RING_SIZE, WeekRing } from './WeekRing';

const MAXIMUM_LARGE_AGE_LENGTH = 18;

function getCountdownMessage(remainingDays: number): MessageDescriptor {
  const dayCount = Math.abs(remainingDays);
  if (remainingDays === 0) {
    return msg`That’s today`;
  }
  return remainingDays > 0
    ? msg`${plural(dayCount, { one: '# day to go', other: '# days to go' })}`
    : msg({ message: plural(dayCount, { one: '# day past', other: '# days past' }), context: 'due date' });
}

export function PregnancyWheel({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const today = useToday();
  const isCompact = useIsCompact();
  const age = getGestationalAge(pregnancy, today);
  const weekNumber = clampWeekNumber(age.weekNumber);
  const dueDate = formatDate(getDueDate(pregnancy), 'long');
  const ageText = formatGestationalAge(i18n, age);
  const details = [
    t({ message: `Due ${dueDate}`, context: 'pregnancy' }),
    i18n._(getCountdownMessage(getDaysBetween(today, getDueDate(pregnancy)))),
  ];
  return (
    <Touchable
      label={joinLabels(ageText, ...details)}
      accessibilityHint={t`Week by week`}
      onPress={() => navigation.navigate('PregnancyWeek')}
      style={styles.wheel}
    >
      <WeekRing weekNumber={weekNumber} weekCount={getDueGestationalDay(pregnancy) / DAYS_PER_WEEK} />
      <View style={styles.center}>
        <SizePicture name={getSizeComparison(weekNumber).pictureName} size={isCompact ? 68 : 84} />
        <Text
          variant="heading"
          align="center"
          allowFontScaling={false}
          style={[styles.age, (isCompact || ageText.length > MAXIMUM_LARGE_AGE_LENGTH) && styles.compactAge]}
        >
          {ageText}
        </Text>
        {details.map((detail) => (
          <Text
            key={detail}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {detail}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  wheel: { width: '100%', maxWidth: RING_SIZE, alignSelf: 'center' },
  center: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 42, paddingBottom: 14 },
  age: { marginTop: 6, marginBottom: 2 },
  compactAge: { fontSize: 17 },
});
