/** Returns a queue that runs async tasks one at a time, in the order they were enqueued. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return {
    /** Settles like `task`. A rejection does not affect later tasks. */
    enqueueTask(task) {
      const result = tail.then(() => task());
      tail = Promise.allSettled([result]);
      return result;
    },
    waitUntilIdle: () => tail,
  };
}
