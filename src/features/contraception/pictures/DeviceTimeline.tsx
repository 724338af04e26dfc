import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { getTimeInPlace } from '@/domain/contraception/getTimeInPlace';
import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { Column, Grid } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { CONTROL_RADIUS, PILL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

import { MethodIllustration } from './MethodIllustration';
import { getYearCountMessage } from '../courseLabels';

function DateTile({ label, date, courseId }: { label: string; date?: LocalDate; courseId: string }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const valueText = date ? formatDate(date, 'shortWithYear') : t`Choose a date`;
  return (
    <Touchable
      label={joinLabels(label, valueText)}
      onPress={() => navigation.navigate('ContraceptionCourse', { courseId })}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="label" color={date ? 'text' : 'accent'}>
        {valueText}
      </Text>
    </Touchable>
  );
}

/** The two largest units, such as "2 years, 4 months". */
function useTimeInPlaceText(startDate: LocalDate): string {
  const { t, i18n } = useLingui();
  const { yearCount, monthCount, dayCount } = getTimeInPlace(startDate, useToday());
  return joinLabels(
    yearCount > 0 && i18n._(getYearCountMessage(yearCount)),
    monthCount > 0 && t({ message: plural(monthCount, { one: '# month', other: '# months' }) }),
    yearCount === 0 && (dayCount > 0 || monthCount === 0) && i18n._(getDayCountMessage(dayCount)),
  );
}

export function DeviceTimeline({ course }: { course: ContraceptionCourse }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const today = useToday();
  const { id, method, startDate, checkDate, replacementDate } = course;
  const timeInPlace = useTimeInPlaceText(startDate);
  const date = formatDate(startDate, 'longWithYear');
  return (
    <Card tone="accent" gap={14}>
      <View style={[styles.illustration, { backgroundColor: colors.surface }]}>
        <MethodIllustration method={method} size={84} />
      </View>
      <Column gap={0}>
        <Text variant="title" align="center">
          {timeInPlace}
        </Text>
        <Text variant="caption" color="textMuted" align="center">{t`In place since ${date}`}</Text>
      </Column>
      {replacementDate && (
        <ProgressBar
          label={t`Time until replacement`}
          fraction={getDaysBetween(startDate, today) / getDaysBetween(startDate, replacementDate)}
          tone={today >= replacementDate ? 'warning' : 'accent'}
        />
      )}
      <Grid minimumItemWidth={115} gap={8}>
        <DateTile label={t({ message: 'Checkup', context: 'IUD or implant' })} date={checkDate} courseId={id} />
        <DateTile label={t`Replacement`} date={replacementDate} courseId={id} />
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', padding: 20, borderRadius: PILL_RADIUS },
  tile: { flexGrow: 1, borderRadius: CONTROL_RADIUS, paddingHorizontal: 12, paddingVertical: 10 },
});
