import type { ReactElement } from 'react';

import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { type Tone, TONES } from './theme/palette';
import { useTheme } from './theme/ThemeContext';

export type TagProps = { label: string; tone?: Tone; icon?: IconComponent };

/** A small read-only label. */
export function Tag({ label, tone = 'accent', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { strong, soft } = TONES[tone];
  return (
    <Row
      gap={5}
      style={{
        backgroundColor: colors[soft],
        borderRadius: 14,
        paddingHorizontal: 11,
        paddingVertical: 5,
        maxWidth: '100%',
      }}
    >
      {icon && <Icon icon={icon} size={15} color={strong} />}
      <Text variant="captionStrong" color={strong}>
        {label}
      </Text>
    </Row>
  );
}
