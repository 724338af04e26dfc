import { useLingui } from '@lingui/react/macro';

import { isDurationPlausible, type TimedCategory } from '@/domain/baby/entryValidation';
import { formatDuration } from '@/i18n/formatDuration';
import { useConfirmation } from '@/ui/dialogs/useConfirmation';

/** Resolves to true at once for a plausible duration, and otherwise to whether the user confirms it. */
type ConfirmDuration = (category: TimedCategory, durationMilliseconds: number) => Promise<boolean>;

export function useDurationConfirmation(): ConfirmDuration {
  const { t, i18n } = useLingui();
  const requestConfirmation = useConfirmation();
  return async (category, durationMilliseconds) => {
    if (isDurationPlausible(category, durationMilliseconds)) {
      return true;
    }
    const duration = formatDuration(i18n, durationMilliseconds);
    return requestConfirmation({
      title: t`Did it last ${duration}?`,
      message: t`That’s longer than usual. A timer may have kept running.`,
      confirmLabel: t`Yes, keep it`,
      cancelLabel: t`Correct it`,
    });
  };
}
