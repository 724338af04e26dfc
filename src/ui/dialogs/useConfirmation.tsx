import { useLingui } from '@lingui/react/macro';

import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

import { useDialog } from './useDialog';

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useLingui();
  const showDialog = useDialog();
  return async ({ title, message, confirmLabel, cancelLabel, isDestructive }) => {
    const isConfirmed = await showDialog<boolean>((closeDialog) => (
      <Sheet title={title}>
        <Text color="textMuted" style={{ marginBottom: 8 }}>
          {message}
        </Text>
        <Button label={confirmLabel} tone={isDestructive ? 'period' : 'accent'} onPress={() => closeDialog(true)} />
        <Button label={cancelLabel ?? t`Cancel`} variant="soft" tone="neutral" onPress={() => closeDialog(false)} />
      </Sheet>
    ));
    return isConfirmed === true;
  };
}
