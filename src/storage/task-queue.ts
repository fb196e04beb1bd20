type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task once the previous one has resolved or rejected. */
export function createTaskQueue(): EnqueueTask {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastResult.then(task);
    lastResult = result.catch(() => {});
    return result;
  };
}
