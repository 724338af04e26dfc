import type { AuthenticationResult } from '@/services/Authenticator';
import { createRequiredContext } from '@/services/createRequiredContext';

type Lock = {
  /** True while the lock is on and the app is not active. */
  isCovered: boolean;
  /** The result of the last system prompt. */
  promptResult: AuthenticationResult | null;
  /** Shows the system prompt if the lock settings allow one, and unlocks on success. */
  authenticateWithDevice: () => Promise<boolean>;
  markAuthenticated: () => void;
};

export const [LockContext, useLock] = createRequiredContext<Lock>('LockContext');
