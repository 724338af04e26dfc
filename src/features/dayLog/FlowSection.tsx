import { useLingui } from '@lingui/react/macro';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getBleedingContext } from '@/domain/cycle/getBleedingContext';
import { listInterruptions } from '@/domain/cycle/listInterruptions';
import { type Flow, isBleedingFlow } from '@/domain/dayLog/dayLog';
import { FLOW_LABELS } from '@/i18n/dayLogLabels';
import { useCycleHistory } from '@/storage/cycleHooks';
import { ChipGroup } from '@/ui/Chip';
import { BleedingAdvice } from '@/ui/dayLog/BleedingAdvice';
import type { DraftFieldsProps } from '@/ui/dayLog/TemperatureFields';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Selectable } from '@/ui/Selectable';
import { Text } from '@/ui/Text';
import { CONTROL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

const DROP_COUNTS = { none: 1, spotting: 1, light: 1, medium: 2, heavy: 3 } satisfies Partial<Record<Flow, number>>;

type SelectableFlow = keyof typeof DROP_COUNTS;

function FlowTile({
  flow,
  isSelected,
  onPress,
}: {
  flow: SelectableFlow;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { i18n } = useLingui();
  const { colors } = useTheme();
  const label = i18n._(FLOW_LABELS[flow]);
  const dropColor = flow === 'none' ? 'textMuted' : 'period';
  const colorStyle = {
    backgroundColor: isSelected ? colors[dropColor] : colors.surface,
    borderColor: isSelected ? colors[dropColor] : colors.border,
  };
  return (
    <Selectable
      role="radio"
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      containerStyle={styles.cell}
      style={[styles.tile, colorStyle]}
    >
      <Row gap={0} style={styles.drops}>
        {Array.from({ length: DROP_COUNTS[flow] }, (_, index) => (
          <Icon
            key={index}
            icon={flow === 'none' ? DropletOff : Droplet}
            size={flow === 'spotting' ? 14 : 17}
            color={isSelected ? 'onAccent' : dropColor}
            isFilled={isBleedingFlow(flow)}
          />
        ))}
      </Row>
      <Text variant="captionStrong" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Selectable>
  );
}

export function FlowSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  const history = useCycleHistory();
  const bleedingContext = getBleedingContext(draft.date, history.profile, listInterruptions(history, draft.date));
  return (
    <Section
      title={t`Flow`}
      subtitle={
        draft.flow === 'unspecified' ? t`Marked as a bleeding day. Add how heavy it was, if you like.` : undefined
      }
    >
      <Row isWrapping gap={6} role="radiogroup" aria-label={t`Flow`}>
        {(Object.keys(DROP_COUNTS) as SelectableFlow[]).map((flow) => (
          <FlowTile
            key={flow}
            flow={flow}
            isSelected={draft.flow === flow}
            onPress={() => onChange({ flow: draft.flow === flow ? undefined : flow })}
          />
        ))}
      </Row>
      {bleedingContext && draft.flow && draft.flow !== 'none' && <BleedingAdvice context={bleedingContext} />}
      {!bleedingContext && isBleedingFlow(draft.flow) && (
        <>
          <Text
            variant="caption"
            color="textMuted"
          >{t`Periods are found automatically. You can correct this day:`}</Text>
          <ChipGroup
            label={t`How this day counts`}
            options={[
              { value: 'newPeriod', label: t`New period` },
              { value: 'notPeriod', label: t`Not a period` },
            ]}
            value={draft.periodOverride}
            onChange={(periodOverride) => onChange({ periodOverride })}
          />
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: 61 },
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: 14,
    paddingHorizontal: 4,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
  drops: { height: 20 },
});
