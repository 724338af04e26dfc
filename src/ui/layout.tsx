import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

import { SECTION_GAP } from './theme/metrics';

type StackProps = ViewProps & {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Column({ gap = SECTION_GAP, align, justify, isFlexible, style, ...props }: StackProps): ReactElement {
  return (
    <View style={[{ gap, alignItems: align, justifyContent: justify }, isFlexible && { flex: 1 }, style]} {...props} />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

type GridProps = PropsWithChildren<{ minimumItemWidth?: number; gap?: number }>;

/** Equal-width cells that wrap when narrower than `minimumItemWidth`, which scales with the text size. */
export function Grid({ minimumItemWidth = 130, gap = SECTION_GAP, children }: GridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping align="stretch" gap={gap}>
      {Children.map(
        children,
        (child) =>
          child && <View style={{ flexBasis: minimumItemWidth * fontScale, flexGrow: 1, flexShrink: 1 }}>{child}</View>,
      )}
    </Row>
  );
}
