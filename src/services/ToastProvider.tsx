import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const TOAST_TIMEOUT_MILLISECONDS = 6000;

type Toast = { message: string; onUndo?: () => void };

const [ToastContext, useToast] = createRequiredContext<Toast | null>('ToastContext');
const [ShowToastContext, useShowToast] = createRequiredContext<(toast: Toast | null) => void>('ShowToastContext');

export { useShowToast, useToast };

/** Holds the current toast. The focused screen draws it, because a native sheet covers any root-level overlay. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(
    () => (toast ? clock.setTimeout(() => setToast(null), TOAST_TIMEOUT_MILLISECONDS) : undefined),
    [clock, toast],
  );
  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}
