type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in call order. A rejected task does not stop the later ones. */
export function createTaskQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
