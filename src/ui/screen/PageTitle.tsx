import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

type PageTitleProps = {
  /** A muted line above `title`. */
  overline?: string;
  title: string;
  description?: string;
  accessory?: ReactNode;
};

export function PageTitle({ overline, title, description, accessory }: PageTitleProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Column gap={6}>
      <Row isWrapping justify="space-between" gap={8}>
        <Column gap={0} style={{ flexShrink: 1 }}>
          {overline !== undefined && (
            <Text variant="caption" color="textMuted">
              {overline}
            </Text>
          )}
          <Text variant="title" role="heading" style={isCompact && { fontSize: 24, lineHeight: 30 }}>
            {title}
          </Text>
        </Column>
        {accessory}
      </Row>
      {description !== undefined && (
        <Text color="textMuted" style={{ marginBottom: 6 }}>
          {description}
        </Text>
      )}
    </Column>
  );
}
