import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton } from './Button';
import { Card } from './Card';
import { Row } from './layout';
import { Text } from './Text';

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

export function Stepper({
  label,
  description,
  value,
  valueText,
  minimum,
  maximum,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useLingui();
  return (
    <Card title={label} subtitle={description}>
      <Row justify="space-between">
        <IconButton
          label={t`Decrease: ${label}`}
          icon={Minus}
          variant="soft"
          tone="accent"
          isDisabled={value <= minimum}
          onPress={() => onChange(Math.max(minimum, value - step))}
        />
        <Text variant="title" align="center" aria-live="polite">
          {valueText}
        </Text>
        <IconButton
          label={t`Increase: ${label}`}
          icon={Plus}
          variant="soft"
          tone="accent"
          isDisabled={value >= maximum}
          onPress={() => onChange(Math.min(maximum, value + step))}
        />
      </Row>
    </Card>
  );
}
