import { useState, type ReactElement } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import { QueryPlaceholder } from '../../../query/QueryPlaceholder';
import { PageSkeleton } from '../../documents/PageSkeleton';
import { PdfPages } from '../../documents/PdfPages';
import type { Receipt } from './Receipt';
import { useReceiptPathQuery } from './useReceiptPathQuery';
import { ZoomableImage } from './ZoomableImage';

export function ReceiptView({ receipt, label }: { receipt: Receipt; label: string }): ReactElement {
  const { files } = useDevice();
  const pathQuery = useReceiptPathQuery(receipt);
  const [isImage, setIsImage] = useState(receipt.mime !== 'application/pdf');

  if (pathQuery.data === undefined) {
    return <QueryPlaceholder query={pathQuery} skeleton={<PageSkeleton />} />;
  }
  // A file of unknown type that is not an image is a PDF. PdfPages reports a file that is neither.
  return isImage ? (
    <ZoomableImage uri={files.getUri(pathQuery.data)} label={label} onError={() => setIsImage(false)} />
  ) : (
    <PdfPages path={pathQuery.data} />
  );
}
