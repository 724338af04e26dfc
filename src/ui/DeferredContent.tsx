import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in an interruptible render after the first frame. For content that starts below the viewport. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
