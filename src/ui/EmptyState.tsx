import type { PropsWithChildren, ReactElement } from 'react';

import type { IconComponent } from './Icon';
import { IconEmblem } from './illustrations/IconEmblem';
import { Column } from './layout';
import { Text } from './Text';
import type { Tone } from './theme/palette';

type EmptyStateProps = PropsWithChildren<{ tone?: Tone; title: string; message: string }> &
  ({ icon: IconComponent } | { illustration: ReactElement });

/** An empty, error or result state. `children` holds the next step. */
export function EmptyState({ tone, title, message, children, ...picture }: EmptyStateProps): ReactElement {
  return (
    <Column gap={16} style={{ paddingVertical: 16 }}>
      {'icon' in picture ? <IconEmblem icon={picture.icon} tone={tone} /> : picture.illustration}
      <Column gap={6} style={{ paddingHorizontal: 8 }}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}
