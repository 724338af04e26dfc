import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK, getRangeStartingOn } from '@/domain/dates/localDate';
import { getGestationalAge, getTrimester, getWeekStartDate } from '@/domain/pregnancy/gestation';
import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { useFormats } from '@/i18n/LocaleProvider';
import { formatGestationalAge, formatWeekNumber, TRIMESTER_LABELS } from '@/i18n/pregnancyLabels';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Text } from '@/ui/Text';
import { SCREEN_GUTTER } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

import { getSizeComparison } from './getSizeComparison';
import { getWeekText } from './getWeekText';
import { SizePicture } from './SizePicture';
import { SizeTags } from './SizeTags';

const TOPICS = [
  { key: 'baby', title: msg`Your baby`, icon: Sprout, tone: 'fertile' },
  { key: 'body', title: msg`Your body`, icon: Heart, tone: 'period' },
  { key: 'step', title: msg`One useful step`, icon: Lightbulb, tone: 'warning' },
] as const;

export function WeekDetails({ pregnancy, weekNumber }: { pregnancy: Pregnancy; weekNumber: number }): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { formatDateRange } = useFormats();
  const startDate = getWeekStartDate(pregnancy, weekNumber);
  const age = getGestationalAge(pregnancy, startDate);
  const startAge = formatGestationalAge(i18n, age);
  const { pictureName, title } = getSizeComparison(weekNumber);
  return (
    <Column style={styles.page}>
      <Row>
        <Column gap={2} isFlexible>
          <PageTitle
            overline={i18n._(TRIMESTER_LABELS[getTrimester(age)])}
            title={formatWeekNumber(i18n, weekNumber)}
          />
          <Text variant="bodyStrong">{formatDateRange(getRangeStartingOn(startDate, DAYS_PER_WEEK))}</Text>
          <Text variant="caption" color="textMuted">{t`Starts at ${startAge}`}</Text>
        </Column>
        <View style={[styles.picture, { backgroundColor: colors.surface, borderColor: colors.warningSoft }]}>
          <SizePicture name={pictureName} size={76} />
        </View>
      </Row>
      <Text variant="heading">{i18n._(title)}</Text>
      <Row isWrapping gap={8}>
        <SizeTags completedWeeks={age.completedWeeks} />
      </Row>
      {TOPICS.map((topic) => (
        <Card key={topic.key} gap={8}>
          <Row gap={10}>
            <IconTile icon={topic.icon} tone={topic.tone} size={34} />
            <Text variant="label" role="heading">
              {i18n._(topic.title)}
            </Text>
          </Row>
          <Text>{i18n._(getWeekText(weekNumber)[topic.key])}</Text>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: 8 },
  picture: {
    width: 128,
    height: 128,
    borderRadius: 64,
    borderWidth: 7,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
