import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { METHOD_LABELS } from '@/i18n/contraceptionLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useRecords } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';

import { CardLink } from './CardLink';
import { formatCourseSummary } from './courseLabels';
import { MethodRow } from './MethodRow';

function TimelineItem({ course }: { course: ContraceptionCourse }): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDate, formatDateRangeWithYears, formatDateTitle } = useFormats();
  const { id: courseId, method, startDate, endDate } = course;
  const date = formatDate(startDate, 'shortWithYear');
  return (
    <Column gap={8}>
      <Row gap={10}>
        <View style={[styles.dot, { borderColor: colors.accent }, !endDate && { backgroundColor: colors.accent }]} />
        <Text variant="heading" role="heading">
          {endDate ? formatDateTitle(startDate, 'monthWithYear') : t`Current method`}
        </Text>
      </Row>
      <View style={[styles.connector, { borderLeftColor: colors.luteal }]}>
        <Card>
          <MethodRow
            method={method}
            title={formatCourseSummary(i18n, course)}
            subtitle={endDate ? formatDateRangeWithYears({ startDate, endDate }) : t`Start: ${date}`}
            onPress={() => navigation.navigate('ContraceptionCourse', { courseId })}
          />
          <CardLink
            label={t`Entries`}
            spokenLabel={joinLabels(t`Entries`, i18n._(METHOD_LABELS[method]), date)}
            icon={ListChecks}
            color="accent"
            onPress={() => navigation.navigate('ContraceptionLog', { courseId })}
          />
        </Card>
      </View>
    </Column>
  );
}

export function CourseHistoryScreen({ navigation }: ScreenProps<'ContraceptionHistory'>): ReactElement {
  const { t } = useLingui();
  const courses = [...useRecords('contraceptionCourses')].reverse();
  return (
    <Screen title={t`Method history`}>
      {courses.map((course) => (
        <TimelineItem key={course.id} course={course} />
      ))}
      {courses.length === 0 && (
        <EmptyState icon={History} title={t`No method`} message={t`If you use a method, add it for reminders.`}>
          <Button label={t`Add a method`} onPress={() => navigation.popTo('Contraception')} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  connector: { marginLeft: 5, borderLeftWidth: 2, paddingLeft: 15, paddingBottom: 4 },
});
