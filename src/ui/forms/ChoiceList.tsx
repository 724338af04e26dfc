import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinLabels } from '@/i18n/joinLabels';
import { useCardStyle } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { RowContent } from '@/ui/ListRow';
import { useTheme } from '@/ui/theme/ThemeContext';

import { CheckIndicator } from './CheckIndicator';
import type { Option } from './option';
import { Selectable } from './Selectable';

type ChoiceListProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
};

/** A single choice among full-width cards. */
export function ChoiceList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceListProps<Value>): ReactElement {
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  return (
    <Column gap={10} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Selectable
            key={option.value}
            role="radio"
            label={option.spokenLabel ?? joinLabels(option.label, option.description)}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={[cardStyle, styles.card, { borderColor: isSelected ? colors.accent : colors.surface }]}
          >
            <RowContent title={option.label} subtitle={option.description} icon={option.icon} tone={option.tone} />
            <CheckIndicator isChecked={isSelected} />
          </Selectable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, borderWidth: 2 },
});
