import type { FileTransfer } from '../Device';

interface TransferMonitor {
  /** `totalBytes` is zero or negative when the length is unknown. */
  reportProgress: (transferredBytes: number, totalBytes: number) => void;
  stop: () => void;
}

/** Forwards progress to `onProgress`, and calls `abort` after `inactivityTimeoutMs` without any. */
export function monitorTransfer(
  { inactivityTimeoutMs, onProgress }: Pick<FileTransfer, 'inactivityTimeoutMs' | 'onProgress'>,
  abort: () => void,
): TransferMonitor {
  let timer = setTimeout(abort, inactivityTimeoutMs);

  return {
    reportProgress: (transferredBytes, totalBytes) => {
      clearTimeout(timer);
      timer = setTimeout(abort, inactivityTimeoutMs);
      if (totalBytes > 0) {
        onProgress?.(transferredBytes / totalBytes);
      }
    },
    stop: () => clearTimeout(timer),
  };
}
