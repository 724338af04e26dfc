import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, MINIMUM_TOUCH_SIZE } from '@/ui/theme/metrics';

type NavigationBarProps = { title: string; action?: ReactNode; isModal: boolean };

/** Drawn inside the route, not as a native header, so that the lock hides the title too. */
export function NavigationBar({ title, action, isModal }: NavigationBarProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Row gap={4} style={{ paddingHorizontal: 10, paddingVertical: 4 }}>
      <IconButton
        label={isModal ? t`Close` : t`Back`}
        icon={isModal ? X : ChevronLeft}
        onPress={() => navigation.goBack()}
      />
      <Text
        variant="label"
        role="heading"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ flex: 1 }}
      >
        {title}
      </Text>
      <View style={{ minWidth: MINIMUM_TOUCH_SIZE }}>{action}</View>
    </Row>
  );
}
