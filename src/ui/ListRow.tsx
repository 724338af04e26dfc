import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { joinLabels } from '@/i18n/joinLabels';

import { Icon, type IconComponent, IconTile } from './Icon';
import { Column, Row } from './layout';
import { useRowStyle } from './ListGroup';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import type { Tone } from './theme/palette';
import { type PressHandler, Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';
import { useIsCompact } from './useIsCompact';

export type RowContentProps = { title: string; subtitle?: string; value?: string; icon?: IconComponent; tone?: Tone };

export function RowContent({ title, subtitle, value, icon, tone }: RowContentProps): ReactElement {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  return (
    <>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} size={isCompact ? 36 : 44} />}
      <Column gap={1} isFlexible>
        <Row isWrapping justify="space-between" gap={8} style={{ rowGap: 0 }}>
          <Text variant="label">{title}</Text>
          {value !== undefined && <Text color="textMuted">{value}</Text>}
        </Row>
        <Subtitle text={subtitle} />
      </Column>
    </>
  );
}

type ListRowProps = RowContentProps & {
  onPress?: PressHandler;
  /** Replaces the chevron. It must not contain a control, because the row is one element for screen readers. */
  trailing?: ReactNode;
};

export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactElement {
  const rowStyle = useRowStyle();
  if (!onPress) {
    return (
      <View accessible style={rowStyle}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={joinLabels(content.title, content.value, content.subtitle)}
      onPress={() => onPress()}
      style={rowStyle}
    >
      <RowContent {...content} />
      {trailing ?? <Icon icon={ChevronRight} color="textMuted" />}
    </Touchable>
  );
}
