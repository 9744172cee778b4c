type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A rejected task does not stop later ones. */
export function createSerialQueue(): Enqueue {
  let previousTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
