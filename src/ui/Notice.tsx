import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './Button';
import { Card } from './Card';
import { type IconComponent, LeadingIcon } from './Icon';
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
      <Column gap={6}>
        <Row align="flex-start" gap={10}>
          {icon && <LeadingIcon icon={icon} color={strong} />}
          {title === undefined ? (
            <Text style={{ flex: 1 }}>{message}</Text>
          ) : (
            <Text variant="label" color={tone === 'neutral' ? 'text' : strong} role="heading" style={{ flex: 1 }}>
              {title}
            </Text>
          )}
          {onDismiss && (
            <View style={{ margin: -11 }}>
              <IconButton label={t`Dismiss`} icon={X} onPress={onDismiss} />
            </View>
          )}
        </Row>
        {title !== undefined && <Text>{message}</Text>}
      </Column>
      {children}
    </Card>
  );
}
