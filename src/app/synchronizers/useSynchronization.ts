import { useEffect, useState } from 'react';

import { useResumeEffect } from '@/services/useResumeEffect';
import { createTaskQueue } from '@/storage/createTaskQueue';

/** Runs `synchronizeDevice` on mount, on resume, and when it or `stateKey` changes. Runs never overlap. */
export function useSynchronization(synchronizeDevice: () => Promise<void>, stateKey: string | undefined): void {
  const [enqueueTask] = useState(createTaskQueue);
  useEffect(() => void enqueueTask(synchronizeDevice), [enqueueTask, synchronizeDevice, stateKey]);
  useResumeEffect(() => void enqueueTask(synchronizeDevice));
}
