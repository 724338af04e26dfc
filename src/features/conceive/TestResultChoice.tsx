import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEST_RESULTS, type TestResult } from '@/domain/dayLog/dayLog';
import { TEST_RESULT_LABELS } from '@/i18n/dayLogLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useCardStyle } from '@/ui/Card';
import { CheckIndicator } from '@/ui/forms/CheckIndicator';
import { Selectable } from '@/ui/forms/Selectable';
import { Row } from '@/ui/layout';
import { RowContent } from '@/ui/ListRow';
import { useTheme } from '@/ui/theme/ThemeContext';

import { TestStrip } from './TestStrip';

type TestResultChoiceProps = { value: TestResult | undefined; onChange: (result: TestResult) => void };

export function TestResultChoice({ value, onChange }: TestResultChoiceProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const descriptions = {
    negative: t`The test line is lighter than the control line, or missing`,
    positive: t`The test line is as dark as the control line, or darker`,
  };
  return (
    <View role="radiogroup" aria-label={t`Ovulation test`} style={styles.group}>
      {TEST_RESULTS.map((result) => {
        const title = i18n._(TEST_RESULT_LABELS[result]);
        const isSelected = result === value;
        return (
          <Selectable
            key={result}
            role="radio"
            label={joinLabels(title, descriptions[result])}
            isSelected={isSelected}
            onPress={() => onChange(result)}
            style={[cardStyle, styles.card, { borderColor: isSelected ? colors.accent : colors.surface }]}
          >
            <Row justify="space-between">
              <TestStrip result={result} width={150} />
              <CheckIndicator isChecked={isSelected} />
            </Row>
            <Row>
              <RowContent title={title} subtitle={descriptions[result]} />
            </Row>
          </Selectable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  card: { gap: 12, borderWidth: 2 },
});
