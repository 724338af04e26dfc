import type { ReactElement } from 'react';

import { Text } from './Text';

/** The muted line below a title. Renders nothing without `text`. */
export function Subtitle({ text }: { text: string | undefined }): ReactElement | null {
  return text === undefined ? null : (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}
