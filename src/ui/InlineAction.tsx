import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';

/** A text button beside a title. Its 44-point touch target overlaps the padding, so the row keeps its height. */
export function InlineAction(props: Omit<ComponentProps<typeof Button>, 'variant' | 'size'>): ReactElement {
  return (
    <View style={{ marginVertical: -11 }}>
      <Button variant="text" size="small" {...props} />
    </View>
  );
}
