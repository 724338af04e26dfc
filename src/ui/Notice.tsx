import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './Button';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { type Tone, TONES } from './theme/palette';
import type { PressHandler } from './Touchable';

type NoticeProps = PropsWithChildren<{
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  onDismiss?: PressHandler;
}>;

/** A tinted message. `children` holds its actions. */
export function Notice({ title, message, tone = 'accent', icon, onDismiss, children }: NoticeProps): ReactElement {
  const { t } = useLingui();
  const { strong } = TONES[tone];
  return (
    <Card tone={tone}>
      <Row align="flex-start" gap={10}>
        {icon && <Icon icon={icon} color={strong} />}
        <Column gap={3} isFlexible>
          {title !== undefined && (
            <Text variant="label" color={tone === 'neutral' ? 'text' : strong} role="heading">
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </Column>
        {onDismiss && (
          <View style={{ margin: -11 }}>
            <IconButton label={t`Dismiss`} icon={X} onPress={onDismiss} />
          </View>
        )}
      </Row>
      {children}
    </Card>
  );
}
