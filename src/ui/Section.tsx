import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Column, Row } from './layout';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

type SectionProps = PropsWithChildren<{ title: string; subtitle?: string; accessory?: ReactNode }>;

export function Section({ title, subtitle, accessory, children }: SectionProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Column gap={10} style={{ marginTop: 8 }}>
      <Row isWrapping={hasLargeText} justify="space-between">
        <Column gap={2} style={{ flexShrink: 1 }}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Subtitle text={subtitle} />
        </Column>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
