import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useDeviceViews } from '../../device/DeviceViews';
import { EmptyState } from '../../ui';
import { PageSkeleton } from './PageSkeleton';

// Android can crash when the PDF view unmounts while it renders, as after a back press during the screen's transition.
const MOUNT_DELAY_MS = 400;

/** Fills a screen that does not scroll. `path` is in the app's private directory. */
export function PdfPages({ path }: { path: string }): ReactElement {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { PdfView } = useDeviceViews();
  const [status, setStatus] = useState<'waiting' | 'mounted' | 'failed'>('waiting');

  useEffect(() => {
    const timeout = setTimeout(() => setStatus('mounted'), MOUNT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  switch (status) {
    case 'waiting':
      return <PageSkeleton />;
    case 'mounted':
      return <PdfView uri={files.getUri(path)} onError={() => setStatus('failed')} />;
    case 'failed':
      return <EmptyState icon={FileX} title={t('documents.unreadable')} message={t('documents.unreadableMessage')} />;
  }
}
