import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Sun from 'lucide-react-native/icons/sun';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '@/domain/dates/localDate';
import type { ReviewTopic } from '@/domain/review/buildCycleReview';
import { joinLabels } from '@/i18n/joinLabels';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon, type IconComponent } from '@/ui/Icon';
import { Grid, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CONTROL_RADIUS } from '@/ui/theme/metrics';
import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

const TOPIC_STYLES: Record<ReviewTopic, { label: MessageDescriptor; icon: IconComponent; color: ColorRole }> = {
  pain: { label: msg`Pain`, icon: Zap, color: 'warning' },
  medication: { label: msg`Medication`, icon: Pill, color: 'accent' },
  energy: { label: msg`Energy`, icon: Sun, color: 'warning' },
  symptoms: { label: msg`Symptoms`, icon: Activity, color: 'accent' },
};

function UnloggedTopic({ topic }: { topic: ReviewTopic }): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { label, icon, color } = TOPIC_STYLES[topic];
  return (
    <Row
      accessible
      aria-label={joinLabels(i18n._(label), t`Nothing logged`)}
      gap={6}
      style={[styles.topic, { borderColor: colors.border, backgroundColor: colors.background }]}
    >
      <Icon icon={icon} size={18} color={color} />
      <Text variant="captionStrong" color="textMuted">
        {i18n._(label)}
      </Text>
    </Row>
  );
}

type UnloggedTopicsCardProps = { topics: readonly ReviewTopic[]; startDate: LocalDate };

/** Replaces the cards of `topics`. Its button opens the day log on `startDate`. */
export function UnloggedTopicsCard({ topics, startDate }: UnloggedTopicsCardProps): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const [firstTopic] = topics;
  // One gap, which is usually medication that was not needed, gets no prompt.
  if (firstTopic && topics.length === 1) {
    return <Card title={i18n._(TOPIC_STYLES[firstTopic].label)} accessory={t`Nothing logged`} />;
  }
  return (
    <Card title={t`Not logged in this cycle`} subtitle={t`Even a few days are enough to show them here.`}>
      <Grid gap={8} minimumItemWidth={120}>
        {topics.map((topic) => (
          <UnloggedTopic key={topic} topic={topic} />
        ))}
      </Grid>
      <Button
        label={t`Add what you remember`}
        icon={NotebookPen}
        variant="soft"
        size="small"
        onPress={() => navigation.navigate('DayLog', { date: startDate })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  topic: { flexGrow: 1, padding: 10, borderRadius: CONTROL_RADIUS, borderWidth: 1.5, borderStyle: 'dashed' },
});
