import type { PropsWithChildren, ReactElement } from 'react';

import { APP_NAME } from '@/domain/appName';
import { MoonOverHills } from '@/ui/illustrations/MoonOverHills';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** The app's picture and name, centered in the available height, above `children`. */
export function AppEmblem({ children }: PropsWithChildren): ReactElement {
  return (
    <Column align="center" justify="center" gap={8} style={{ flexGrow: 1 }}>
      <MoonOverHills maximumWidth={250} />
      <Text variant="title" role="heading" style={{ marginTop: 16 }}>
        {APP_NAME}
      </Text>
      {children}
    </Column>
  );
}
