import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ObservedOvulation } from '@/domain/conceive/listObservedOvulations';
import { getDayCountMessage, OVULATION_EVIDENCE_MESSAGES } from '@/i18n/cycleLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { MINIMUM_TOUCH_SIZE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const EVIDENCE_ICONS = { temperature: Thermometer, ovulationTest: TestTube };

type OvulationRowProps = { ovulation: ObservedOvulation; scaleDays: number };

function OvulationRow({ ovulation, scaleDays }: OvulationRowProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const { cycleStartDate, cycleDay, lutealLengthDays, evidence } = ovulation;
  const date = formatDate(cycleStartDate, 'short');
  const lutealLength = i18n._(getDayCountMessage(lutealLengthDays));
  const summary = t`Day ${cycleDay}, then ${lutealLength}`;
  return (
    <Touchable
      label={joinLabels(t`Cycle from ${date}`, summary, i18n._(OVULATION_EVIDENCE_MESSAGES[evidence]))}
      onPress={() => navigation.navigate('Fertility', { cycleStartDate })}
      style={styles.row}
    >
      <Row isWrapping justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="captionStrong">{date}</Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Row>
      <Row gap={3}>
        <View style={[styles.phase, { flex: cycleDay, backgroundColor: colors.border }]} />
        <View style={[styles.marker, { backgroundColor: colors.fertile }]}>
          <Icon icon={EVIDENCE_ICONS[evidence]} size={14} color="onAccent" />
        </View>
        <View style={[styles.phase, { flex: lutealLengthDays, backgroundColor: colors.luteal }]} />
        <View style={{ flex: scaleDays - cycleDay - lutealLengthDays }} />
      </Row>
    </Touchable>
  );
}

export function OvulationHistoryCard({ ovulations }: { ovulations: readonly ObservedOvulation[] }): ReactElement {
  const { t } = useLingui();
  const scaleDays = Math.max(...ovulations.map(({ cycleDay, lutealLengthDays }) => cycleDay + lutealLengthDays));
  return (
    <Card title={t`Ovulation by cycle`} subtitle={t`The day of ovulation, and the time until your period`} gap={8}>
      {ovulations.map((ovulation) => (
        <OvulationRow key={ovulation.cycleStartDate} ovulation={ovulation} scaleDays={scaleDays} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'flex-end' },
  phase: { height: 10, borderRadius: 5 },
  marker: { width: 24, height: 24, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
