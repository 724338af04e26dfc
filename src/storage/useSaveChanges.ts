import { useServices } from '@/services/ServicesContext';
import { useShowToast } from '@/services/ToastProvider';

import type { Change } from './changes';
import { useStore } from './StoreProvider';

/** Resolves to true after the commit. On false the app shows the error with a retry, and a form should stay open. */
export type SaveChanges = (changes: readonly Change[], options?: { undoMessage?: string }) => Promise<boolean>;

/** With `undoMessage`, a successful save plays a haptic effect and shows that message with Undo. */
export function useSaveChanges(): SaveChanges {
  const store = useStore();
  const { haptics } = useServices();
  const showToast = useShowToast();
  return async (changes, { undoMessage } = {}) => {
    const result = await store.saveChanges(changes);
    if (result.status === 'saved' && undoMessage !== undefined) {
      haptics.playEffect('success');
      showToast({ message: undoMessage, onUndo: () => void store.saveChanges(result.undoChanges) });
    } else {
      // Undoing an earlier save could overwrite this one.
      showToast(null);
    }
    return result.status === 'saved';
  };
}
