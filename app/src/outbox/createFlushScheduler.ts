const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface FlushScheduler {
  /** Resolves after a pass that started no earlier than this call. Restarts the backoff. */
  flush(): Promise<void>;
  stop(): void;
  isStopped(): boolean;
}

/** Runs one `runPass` at a time, and repeats it with exponential backoff while it rejects or resolves `false`. */
export function createFlushScheduler(runPass: () => Promise<boolean>): FlushScheduler {
  let currentPass = Promise.resolve();
  let queuedPass: Promise<void> | undefined;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleRetry(): void {
    if (!isStopped) {
      retryTimeout = setTimeout(
        () => void queuePass(),
        Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
      );
      failureCount += 1;
    }
  }

  async function startPass(): Promise<void> {
    queuedPass = undefined;
    clearTimeout(retryTimeout);
    if (isStopped || (await runPass().catch(() => false))) {
      failureCount = 0;
    } else {
      scheduleRetry();
    }
  }

  function queuePass(): Promise<void> {
    queuedPass ??= currentPass.then(startPass);
    currentPass = queuedPass;
    return queuedPass;
  }

  return {
    flush() {
      failureCount = 0;
      return queuePass();
    },
    isStopped: () => isStopped,
    stop() {
      isStopped = true;
      clearTimeout(retryTimeout);
    },
  };
}
