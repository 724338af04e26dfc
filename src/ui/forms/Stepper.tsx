import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { useRowStyle } from '@/ui/ListGroup';
import { RowContent } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

// Keeps the buttons still while the number of digits changes.
const MINIMUM_VALUE_WIDTH = 64;

type StepperProps = {
  label: string;
  description?: string;
  value: number;
  /** `value` with its unit, such as "28 days". */
  valueText: string;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => unknown;
};

function StepperControl(props: StepperProps & { valueVariant: 'title' | 'heading' }): ReactElement {
  const { label, value, valueText, valueVariant, minimum, maximum, step = 1, onChange } = props;
  const { t } = useLingui();
  return (
    <Row gap={4} justify="space-between">
      <IconButton
        label={t`Decrease: ${label}`}
        spokenValue={valueText}
        icon={Minus}
        variant="soft"
        tone="accent"
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <Text variant={valueVariant} align="center" aria-live="polite" style={{ minWidth: MINIMUM_VALUE_WIDTH }}>
        {valueText}
      </Text>
      <IconButton
        label={t`Increase: ${label}`}
        spokenValue={valueText}
        icon={Plus}
        variant="soft"
        tone="accent"
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </Row>
  );
}

export function Stepper(props: StepperProps): ReactElement {
  return (
    <Card title={props.label} subtitle={props.description}>
      <StepperControl {...props} valueVariant="title" />
    </Card>
  );
}

/** A stepper as a row of a `ListGroup`. Its control is beside the label when there is room. */
export function StepperRow(props: StepperProps): ReactElement {
  const rowStyle = useRowStyle();
  const isStacked = useIsCompact() || props.description !== undefined;
  const control = <StepperControl {...props} valueVariant="heading" />;
  return (
    <View style={rowStyle}>
      <Column gap={8} isFlexible>
        <Row gap={8}>
          <RowContent title={props.label} subtitle={props.description} />
          {!isStacked && control}
        </Row>
        {isStacked && control}
      </Column>
    </View>
  );
}
