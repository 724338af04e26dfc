import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

type StepNavigatorProps = {
  title: string;
  caption: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
};

export function StepNavigator({ title, caption, onStep, ...props }: StepNavigatorProps): ReactElement {
  return (
    <Row gap={6}>
      <Column gap={0} isFlexible aria-live="polite">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
      <IconButton
        label={props.previousLabel}
        icon={ChevronLeft}
        variant="outline"
        isDisabled={!props.hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        label={props.nextLabel}
        icon={ChevronRight}
        variant="outline"
        isDisabled={!props.hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
