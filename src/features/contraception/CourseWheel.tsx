import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { buildCourseRing, type CourseRing } from '@/domain/contraception/buildCourseRing';
import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { METHOD_LABELS } from '@/i18n/contraceptionLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCurrentCourseLog } from '@/storage/contraceptionHooks';
import { CycleRing, getDayPoint, RING_VIEW_BOX_SIZE } from '@/ui/charts/CycleRing';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

import { MethodIllustration } from './pictures/MethodIllustration';

function useCenterText(course: ContraceptionCourse, ring: CourseRing): { figure: string; detail: string } {
  const { t } = useLingui();
  const { formatDate } = useFormats();
  if (course.method === 'injection' && ring.dueDate) {
    const weekNumber = ring.intervalNumber;
    const dueDate = formatDate(ring.dueDate, 'long');
    return { figure: t`Week ${weekNumber}`, detail: t`Due ${dueDate}` };
  }
  const yearNumber = ring.intervalNumber;
  const date = formatDate(ring.dueDate ?? course.startDate, 'shortWithYear');
  return {
    figure: t({ message: `Year ${yearNumber}`, comment: 'The current year of use of an IUD or implant.' }),
    detail: ring.dueDate ? t`Replace by ${date}` : t`In place since ${date}`,
  };
}

function ProgressWheel({ log }: { log: CourseLog }): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < RING_VIEW_BOX_SIZE;
  const ring = buildCourseRing(log, today);
  const { figure, detail } = useCenterText(log.course, ring);
  const marker = getDayPoint(ring.todayIndex, ring.dayCount);
  return (
    <Touchable
      label={joinLabels(i18n._(METHOD_LABELS[log.course.method]), figure, detail)}
      accessibilityHint={t`Opens today’s log`}
      onPress={() => navigation.navigate('DayLog', { date: today })}
      style={styles.frame}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <CycleRing ring={ring}>
          <Circle cx={marker.x} cy={marker.y} r={20} fill={colors.text} stroke={colors.background} strokeWidth={3} />
          <Circle cx={marker.x} cy={marker.y} r={5} fill={colors.background} />
        </CycleRing>
      </View>
      <Column gap={2} align="center" style={styles.center}>
        <MethodIllustration method={log.course.method} size={isNarrow ? 52 : 68} />
        <Text variant="display" align="center" allowFontScaling={false} style={styles.figure}>
          {figure}
        </Text>
        <Text
          color="textMuted"
          align="center"
          variant={isNarrow ? 'footnote' : 'caption'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
}

/** Takes the position of the cycle wheel for an injection or a hormonal device while no bleed is predicted. */
export function CourseWheel(): ReactElement | null {
  const log = useCurrentCourseLog();
  return log ? <ProgressWheel log={log} /> : null;
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: RING_VIEW_BOX_SIZE,
    aspectRatio: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: -4,
  },
  center: { marginHorizontal: '17%', marginBottom: 16 },
  figure: { fontSize: 34, lineHeight: 42 },
});
