import type { PropsWithChildren, ReactElement } from 'react';

import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** Draws `label` above a group of options. It stays readable, because VoiceOver skips the label of a radio group. */
export function LabeledControl({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Column gap={6}>
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      {children}
    </Column>
  );
}
