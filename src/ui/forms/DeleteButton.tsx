import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import type { PressHandler } from '@/ui/Touchable';

/** Ends the form of a stored record. */
export function DeleteButton(props: { label: string; onPress: PressHandler }): ReactElement {
  return <Button icon={Trash} variant="text" tone="period" {...props} />;
}
