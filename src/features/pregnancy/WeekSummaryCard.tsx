import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { getGestationalAge, LAST_WEEK_NUMBER } from '@/domain/pregnancy/gestation';
import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { joinLabels } from '@/i18n/joinLabels';
import { useToday } from '@/services/TodayProvider';
import { useCardStyle } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { CallButton } from '@/ui/pregnancy/CallButton';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { getSizeComparison } from './getSizeComparison';
import { getWeekText } from './getWeekText';
import { SizeTags } from './SizeTags';

export function WeekSummaryCard({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const cardStyle = useCardStyle();
  const { weekNumber, completedWeeks } = getGestationalAge(pregnancy, useToday());
  if (weekNumber > LAST_WEEK_NUMBER) {
    return (
      <Notice
        tone="warning"
        icon={Phone}
        title={t`Past 42 weeks`}
        message={t`If this pregnancy is continuing, call your maternity unit today. Otherwise, you can update it below.`}
      >
        <CallButton phoneNumber={pregnancy.phoneNumber} />
      </Notice>
    );
  }
  const title = i18n._(getSizeComparison(weekNumber).title);
  const text = i18n._(getWeekText(weekNumber).baby);
  return (
    <Touchable
      label={joinLabels(title, text)}
      accessibilityHint={t`Week by week`}
      onPress={() => navigation.navigate('PregnancyWeek')}
      style={[cardStyle, { gap: 8 }]}
    >
      <Row justify="space-between">
        <Text variant="label">{title}</Text>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
      <Text color="textMuted">{text}</Text>
      <Row isWrapping gap={8}>
        <SizeTags completedWeeks={completedWeeks} />
        {pregnancy.babyCount > 1 && <Tag tone="neutral" label={t`For one baby`} />}
      </Row>
    </Touchable>
  );
}
