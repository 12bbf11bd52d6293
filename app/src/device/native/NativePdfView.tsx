import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PdfViewProps } from '../PdfViewProps';

// Start-up does not evaluate the library.
const Pdf = lazy(() => import('react-native-pdf'));

export function NativePdfView({ uri, onError }: PdfViewProps): ReactElement {
  return (
    <Suspense>
      <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.pdf} />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
