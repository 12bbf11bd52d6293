import type { PlatformOSType } from 'react-native';
import type { AppState, Device } from '../../src/device/Device';
import type { FakePhone } from './fakePhone';

export interface LifecycleControls {
  setAppState: (state: AppState) => void;
  /** Advances the wall clock and the monotonic clock. Both also follow real time. */
  advanceClock: (durationMs: number) => void;
  /** Moves the wall clock alone: forward, as sleep does, or back (negative), as a member can. */
  shiftWallClock: (offsetMs: number) => void;
  /** Sends the app to the background, advances the clock and returns the app to the foreground. */
  spendTimeInBackground: (durationMs: number) => void;
  /** Emits the app states of a permission prompt, the camera or a picker. */
  showSystemView: () => void;
}

type LifecycleCapabilities = Pick<Device, 'clock' | 'subscribeToAppState'>;

export function createFakeLifecycle(
  phone: FakePhone,
  platform: PlatformOSType,
): { device: LifecycleCapabilities; controls: LifecycleControls } {
  const listeners = new Set<(state: AppState) => void>();

  function setAppState(state: AppState): void {
    [...listeners].forEach((listener) => listener(state));
  }

  function shiftWallClock(offsetMs: number): void {
    phone.setState(({ wallClockOffsetMs }) => ({ wallClockOffsetMs: wallClockOffsetMs + offsetMs }));
  }

  function advanceClock(durationMs: number): void {
    shiftWallClock(durationMs);
    phone.setState(({ monotonicClockOffsetMs }) => ({ monotonicClockOffsetMs: monotonicClockOffsetMs + durationMs }));
  }

  return {
    device: {
      clock: {
        now: () => new Date(Date.now() + phone.getState().wallClockOffsetMs),
        getMonotonicMs: () => performance.now() + phone.getState().monotonicClockOffsetMs,
      },
      subscribeToAppState(listener) {
        listeners.add(listener);
        return () => {
          listeners.delete(listener);
        };
      },
    },
    controls: {
      setAppState,
      advanceClock,
      shiftWallClock,
      showSystemView() {
        setAppState(platform === 'android' ? 'background' : 'inactive');
        setAppState('active');
      },
      spendTimeInBackground(durationMs) {
        setAppState('background');
        advanceClock(durationMs);
        setAppState('active');
      },
    },
  };
}
