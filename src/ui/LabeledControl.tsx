import type { PropsWithChildren, ReactElement } from 'react';

import { Column } from './layout';
import { Text } from './Text';

/** Draws `label` above a control that already has it as its spoken label. */
export function LabeledControl({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Column gap={6}>
      <Text variant="captionStrong" color="textMuted" aria-hidden>
        {label}
      </Text>
      {children}
    </Column>
  );
}
