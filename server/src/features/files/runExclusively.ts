let previousTask: Promise<unknown> = Promise.resolve();

/** Runs memory-intensive tasks one at a time, which bounds the memory of this process and its children. */
export function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = previousTask.then(task);
  // Resolves to nothing, so that it does not retain the result.
  previousTask = Promise.allSettled([result]).then(() => undefined);
  return result;
}
