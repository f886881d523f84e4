/** Returns a function that runs tasks one at a time, in order. A failed task does not stop the next. */
export const createSerialQueue = () => {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
};

export type SerialQueue = ReturnType<typeof createSerialQueue>;
