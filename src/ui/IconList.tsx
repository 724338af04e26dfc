import type { ReactElement } from 'react';

import { type IconComponent, LeadingIcon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { type Tone, TONES } from './theme/palette';

type IconListProps = { items: readonly { icon: IconComponent; text: string }[]; tone?: Tone };

/** Short statements, each led by an icon. */
export function IconList({ items, tone = 'accent' }: IconListProps): ReactElement {
  return (
    <Column gap={10}>
      {items.map(({ icon, text }) => (
        <Row key={text} align="flex-start">
          <LeadingIcon icon={icon} color={TONES[tone].strong} />
          <Text>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
