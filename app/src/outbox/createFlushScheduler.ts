const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;
const MAX_RETRY_AFTER_MS = 15 * 60_000;

interface FlushScheduler {
  /** Resolves after a pass that started no earlier than this call. Restarts the backoff, and does not wait for it. */
  flush(): Promise<void>;
  /** Called during a pass, sets the least delay before the retry that follows it. */
  postponeRetry(delayMs: number): void;
  stop(): void;
  isStopped(): boolean;
}

/** Runs one `runPass` at a time, and repeats it with exponential backoff while it rejects or resolves `false`. */
export function createFlushScheduler(runPass: () => Promise<boolean>): FlushScheduler {
  let currentPass = Promise.resolve();
  let queuedPass: Promise<void> | undefined;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let retryAfterMs = 0;
  let isStopped = false;

  function scheduleRetry(): void {
    if (!isStopped) {
      const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_BACKOFF_MS);
      retryTimeout = setTimeout(() => void queuePass(), Math.max(backoffMs, retryAfterMs));
      failureCount += 1;
    }
  }

  async function startPass(): Promise<void> {
    queuedPass = undefined;
    retryAfterMs = 0;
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
    postponeRetry(delayMs) {
      retryAfterMs = Math.max(retryAfterMs, Math.min(delayMs, MAX_RETRY_AFTER_MS));
    },
    isStopped: () => isStopped,
    stop() {
      isStopped = true;
      clearTimeout(retryTimeout);
    },
  };
}
