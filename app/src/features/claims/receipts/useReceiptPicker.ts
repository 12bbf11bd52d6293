import { buildReceiptKey, MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT, type AttachmentMimeType } from '@tandem/core';
import { useEffect, useState } from 'react';
import type { PickedFile, PickResult } from '../../../device/Device';
import { useDevice } from '../../../device/DeviceContext';
import { useAsyncAction } from '../../../forms/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import type { Receipt } from './Receipt';

type ReceiptSource = 'camera' | 'gallery' | 'pdf';
type PickProblem = 'tooLarge' | 'empty' | 'tooMany' | 'unreadable' | 'galleryDenied';

const FILE_EXTENSIONS: Record<AttachmentMimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

interface ReceiptPicker {
  pickReceipts: (source: ReceiptSource) => void;
  isPicking: boolean;
  isCameraDenied: boolean;
  /** Why the latest pick added fewer files than the member chose. */
  problem: PickProblem | undefined;
}

function ignoreCleanupError(): void {
  // The receipts are already imported, and the next pick deletes the temporary files again.
}

function findFileProblem({ sizeBytes }: PickedFile): PickProblem | undefined {
  if (sizeBytes === 0) {
    return 'empty';
  }
  return sizeBytes > MAX_ATTACHMENT_BYTES ? 'tooLarge' : undefined;
}

/** Copies each picked file into the session's upload directory at once, because the system deletes temporary files. */
export function useReceiptPicker(receipts: Receipt[], onChange: (receipts: Receipt[]) => void): ReceiptPicker {
  const device = useDevice();
  const { memberId, uploadDirectory } = useSession();
  const [problem, setProblem] = useState<PickProblem>();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const freeSlotCount = MAX_ATTACHMENT_COUNT - receipts.length;

  // The member can grant the permission in Settings, so a denial lasts only until the app next leaves the screen.
  useEffect(
    () =>
      device.subscribeToAppState((state) => {
        if (state === 'background') {
          setIsCameraDenied(false);
        }
      }),
    [device],
  );

  const openPicker: Record<ReceiptSource, () => Promise<PickResult>> = {
    camera: () => device.picker.takePhoto(),
    gallery: () => device.picker.pickPhotos(freeSlotCount),
    pdf: () => device.picker.pickPdf(),
  };

  async function importFiles(pickedFiles: PickedFile[]): Promise<void> {
    const validFiles = pickedFiles.filter((file) => !findFileProblem(file));
    // Older Android pickers ignore the maximum count.
    setProblem(validFiles.length > freeSlotCount ? 'tooMany' : pickedFiles.map(findFileProblem).find(Boolean));
    let allReceipts = receipts;
    for (const { uri, mime } of validFiles.slice(0, freeSlotCount)) {
      const fileId = device.createUuid();
      const path = `${uploadDirectory}/${fileId}.${FILE_EXTENSIONS[mime]}`;
      await device.files.importFile(uri, path);
      allReceipts = [...allReceipts, { storageKey: buildReceiptKey(memberId, fileId), path, mime }];
      onChange(allReceipts);
    }
  }

  const pick = useAsyncAction(async (source: ReceiptSource) => {
    setProblem(undefined);
    const result = await openPicker[source]();
    if (result.status === 'picked') {
      await importFiles(result.files).finally(() => device.picker.deleteTemporaryFiles().catch(ignoreCleanupError));
    } else if (result.status === 'denied' && source === 'camera') {
      setIsCameraDenied(true);
    } else if (result.status === 'denied') {
      setProblem('galleryDenied');
    }
  });

  return {
    pickReceipts: pick.run,
    isPicking: pick.isPending,
    isCameraDenied,
    problem: pick.error ? 'unreadable' : problem,
  };
}
