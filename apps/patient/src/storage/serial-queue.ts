export interface SerialQueue {
  /** Runs `operation` once every earlier one has settled. */
  enqueue<Result>(operation: () => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let lastOperation = Promise.resolve();
  return {
    enqueue(operation) {
      const result = lastOperation.then(operation);
      // The queue must not keep a result in memory: it may be data whose access ends.
      lastOperation = Promise.allSettled([result]).then(() => undefined);
      return result;
    },
    waitUntilIdle: () => lastOperation,
  };
}
