import type { ReactElement } from 'react';

import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

export function PictureCaption({ parts }: { parts: (string | false)[] }): ReactElement {
  return (
    <Row isWrapping justify="center" gap={16} style={{ rowGap: 0 }}>
      {parts
        .filter((part) => part !== false)
        .map((part) => (
          <Text key={part} variant="caption" color="textMuted" align="center">
            {part}
          </Text>
        ))}
    </Row>
  );
}
