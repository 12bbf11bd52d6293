import type { Device } from '../../src/device/Device';

type RejectableCall = 'pick' | 'deleteTemporaryFiles' | 'keychainGet' | 'openStorage' | 'openUrl' | 'shareFile';

export interface RejectionControls {
  /** Makes the next such call reject, as its native adapter can. `pick` is the camera or either picker. */
  rejectNextCall: (call: RejectableCall) => void;
}

export function addRejections(device: Device): { device: Device; controls: RejectionControls } {
  const { picker, keychain } = device;
  const rejectedCalls = new Set<RejectableCall>();

  function runUnlessRejected<Result>(call: RejectableCall, run: () => Promise<Result>): Promise<Result> {
    return rejectedCalls.delete(call) ? Promise.reject(new Error(`rejectNextCall matched call (${call})`)) : run();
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
        rejectedCalls.add(call);
      },
    },
  };
}
