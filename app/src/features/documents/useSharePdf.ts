import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction, type AsyncAction } from '../../forms/useAsyncAction';
import type { RemotePdf } from '../../navigation/routes';
import { useDownloadFile } from '../../query/useDownloadQuery';

/** Downloads `pdf` when needed and opens the share sheet. */
export function useSharePdf({ urlPath, cacheFileName, sharedFileName }: RemotePdf): AsyncAction {
  const device = useDevice();
  const downloadFile = useDownloadFile();
  return useAsyncAction(async () => {
    const path = await downloadFile(urlPath, cacheFileName);
    await device.shareFile({ path, fileName: sharedFileName, mime: 'application/pdf' });
  });
}
