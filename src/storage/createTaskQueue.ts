export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time in order. A rejection reaches the caller of that task and does not stop later tasks. */
export function createTaskQueue(): EnqueueTask {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
