import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { joinLabels } from '@/i18n/joinLabels';

import { Icon } from './Icon';
import { useRowStyle } from './ListGroup';
import { RowContent, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

/** Says what Premium would show here, and leads to the Premium screen. */
export function LockedRow(content: Omit<RowContentProps, 'value'>): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const rowStyle = useRowStyle();
  return (
    <Touchable
      label={joinLabels(content.title, content.subtitle, t`Included in Premium`)}
      onPress={() => navigation.navigate('Premium')}
      style={rowStyle}
    >
      <RowContent tone="neutral" {...content} />
      <Icon icon={Lock} size={18} color="textMuted" />
    </Touchable>
  );
}
