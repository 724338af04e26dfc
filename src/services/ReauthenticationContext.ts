import { createRequiredContext } from './createRequiredContext';

/** Resolves to true at once when the lock is off, and otherwise to whether the user authenticated again. */
type Reauthenticate = () => Promise<boolean>;

export const [ReauthenticationContext, useReauthentication] =
  createRequiredContext<Reauthenticate>('ReauthenticationContext');
