import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { ListGroup } from './ListGroup';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { type Tone, TONES } from './theme/palette';

type TopicCardProps = PropsWithChildren<{
  icon: IconComponent;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Drawn opposite `title`. */
  accessory?: ReactNode;
}>;

/** A card with an icon and a heading. A row among `children` is drawn under a divider, as in a `ListGroup`. */
export function TopicCard({
  icon,
  tone = 'accent',
  title,
  subtitle,
  accessory,
  children,
}: TopicCardProps): ReactElement {
  return (
    <ListGroup>
      <Column style={{ paddingVertical: 12 }}>
        <Column gap={2}>
          <Row isWrapping justify="space-between">
            <Row gap={8} style={{ flexShrink: 1 }}>
              <Icon icon={icon} color={TONES[tone].strong} />
              <Text variant="heading" role="heading">
                {title}
              </Text>
            </Row>
            {accessory}
          </Row>
          <Subtitle text={subtitle} />
        </Column>
        {children}
      </Column>
    </ListGroup>
  );
}
