import { useLingui } from '@lingui/react/macro';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmation } from './useConfirmation';

/** Asks before a changed form is left. Returns a function that closes the screen without asking, for after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useLingui();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isClosingRef = useRef(false);

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const isConfirmed =
      isClosingRef.current ||
      (await requestConfirmation({
        title: t`Discard your changes?`,
        message: t`What you entered here hasn’t been saved.`,
        confirmLabel: t`Discard`,
        cancelLabel: t`Keep editing`,
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void confirmRemoval(data.action));

  return () => {
    // `goBack` closes the top screen, which is another one after a double tap on Save or Back during the save.
    if (navigation.isFocused()) {
      isClosingRef.current = true;
      navigation.goBack();
    }
  };
}
