import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from './Button';
import type { PressHandler } from './Touchable';

/** Ends the form of a stored record. */
export function DeleteButton(props: { label: string; onPress: PressHandler }): ReactElement {
  return <Button icon={Trash} variant="text" tone="period" {...props} />;
}
