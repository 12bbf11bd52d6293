import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { PdfViewProps } from '../../src/device/PdfViewProps';

const RENDER_SCALE = 2;

async function renderPageImages(uri: string): Promise<string[]> {
  const pdfjs = await window.importPdfjs();
  const pdf = await pdfjs.getDocument({ data: await (await fetch(uri)).arrayBuffer() }).promise;
  const imageUris: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    await page.render({ canvas, viewport }).promise;
    imageUris.push(canvas.toDataURL());
  }
  return imageUris;
}

export function BrowserPdfView({ uri, onError }: PdfViewProps): ReactElement {
  const [imageUris, setImageUris] = useState<string[]>([]);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    renderPageImages(uri).then(setImageUris, (error: unknown) => reportError(error));
  }, [uri]);

  return (
    <div data-rendering={imageUris.length === 0} style={{ flex: '1 1 0', overflowY: 'auto' }}>
      {imageUris.map((imageUri, index) => (
        <img key={index} src={imageUri} alt={`Page ${index + 1}`} style={{ width: '100%', marginBottom: 8 }} />
      ))}
    </div>
  );
}
