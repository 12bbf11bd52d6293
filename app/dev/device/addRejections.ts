import type { Device } from '../../src/device/Device';
import type { FakePhone, RejectableCall } from './fakePhone';

export interface RejectionControls {
  /** Makes the next such call reject, as its native adapter can. `pick` is the camera or either picker. */
  rejectNextCall: (call: RejectableCall) => void;
}

export function addRejections(phone: FakePhone, device: Device): { device: Device; controls: RejectionControls } {
  const { picker, keychain } = device;

  function runUnlessRejected<Result>(call: RejectableCall, run: () => Promise<Result>): Promise<Result> {
    const { rejectedCalls } = phone.getState();
    if (!rejectedCalls.includes(call)) {
      return run();
    }
    phone.setState({ rejectedCalls: rejectedCalls.filter((rejectedCall) => rejectedCall !== call) });
    return Promise.reject(new Error(`rejectNextCall matched call (${call})`));
  }

  return {
    device: {
      ...device,
      picker: {
        takePhoto: () => runUnlessRejected('pick', () => picker.takePhoto()),
        pickPhotos: (maxCount) => runUnlessRejected('pick', () => picker.pickPhotos(maxCount)),
        pickPdf: () => runUnlessRejected('pick', () => picker.pickPdf()),
        deleteTemporaryFiles: () => runUnlessRejected('deleteTemporaryFiles', () => picker.deleteTemporaryFiles()),
      },
      keychain: { ...keychain, get: (name) => runUnlessRejected('keychainGet', () => keychain.get(name)) },
      openStorage: () => runUnlessRejected('openStorage', () => device.openStorage()),
      openUrl: (url) => runUnlessRejected('openUrl', () => device.openUrl(url)),
      shareFile: (file) => runUnlessRejected('shareFile', () => device.shareFile(file)),
    },
    controls: {
      rejectNextCall(call) {
        phone.setState(({ rejectedCalls }) => ({ rejectedCalls: [...rejectedCalls, call] }));
      },
    },
  };
}
