import { createContext, type PropsWithChildren, type ReactElement, useLayoutEffect, useState } from 'react';

import { PausableReader } from './PausableReader';

export const ReaderContext = createContext(new PausableReader());

/** While `isPaused`, a save does not re-render `children`. They update before the first paint after it. */
export function PausableReads({ isPaused, children }: PropsWithChildren<{ isPaused: boolean }>): ReactElement {
  const [reader] = useState(() => new PausableReader());
  useLayoutEffect(() => reader.setPaused(isPaused), [reader, isPaused]);
  return <ReaderContext value={reader}>{children}</ReaderContext>;
}
