import { Mutex } from "async-mutex";

/**
 * Runs `task` one call at a time. `run()` resolves after a run that began after the call; calls that arrive before
 * that run begins share it.
 */
export function createSerialRunner(task) {
  const mutex = new Mutex();
  let queuedRun = null;
  return {
    run() {
      queuedRun ??= mutex.runExclusive(() => {
        queuedRun = null;
        return task();
      });
      return queuedRun;
    },
    waitUntilIdle: () => mutex.runExclusive(() => {}),
  };
}
