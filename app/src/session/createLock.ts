import { createStore, type StoreApi } from 'zustand';
import type { Device } from '../device/Device';

const BACKGROUND_TIMEOUT_MS = 5 * 60 * 1000;
/** Allows for the small corrections that network time makes. */
const CLOCK_TOLERANCE_MS = 2000;

export type LockReason = 'launch' | 'timeout';

export interface Lock {
  /** `reason` is `undefined` while the app is unlocked. */
  state: StoreApi<{ reason: LockReason | undefined }>;
  unlock(): void;
  /** Also resolves when the lock is closed. */
  waitUntilUnlocked(): Promise<void>;
  close(): void;
}

interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/** The monotonic clock can stop during sleep and the wall clock can be set back, so either one can lock. */
function hasTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS;
}

export function createLock(device: Device, initialReason: LockReason | undefined): Lock {
  const state: Lock['state'] = createStore(() => ({ reason: initialReason }));
  const waiters: (() => void)[] = [];
  let backgroundStart: ClockReading | undefined;

  function releaseWaiters(): void {
    waiters.splice(0).forEach((resolve) => resolve());
  }

  // `inactive` does not start the timer: iOS reports it during a Face ID prompt.
  const unsubscribe = device.subscribeToAppState((appState) => {
    const reading = { wallMs: device.clock.now().getTime(), monotonicMs: device.clock.getMonotonicMs() };
    if (appState === 'background') {
      backgroundStart ??= reading;
      return;
    }
    if (backgroundStart && hasTimedOut(backgroundStart, reading)) {
      state.setState(({ reason }) => ({ reason: reason ?? 'timeout' }));
    }
    backgroundStart = undefined;
  });

  return {
    state,
    unlock() {
      state.setState({ reason: undefined });
      releaseWaiters();
    },
    async waitUntilUnlocked() {
      if (state.getState().reason !== undefined) {
        await new Promise<void>((resolve) => waiters.push(resolve));
      }
    },
    close() {
      unsubscribe();
      releaseWaiters();
    },
  };
}
