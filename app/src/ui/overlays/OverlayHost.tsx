import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { OverlayContext } from './OverlayContext';
import { Toast, type ToastProps } from './Toast';

const TOAST_DURATION_MS = 4000;

/**
 * Draws the sheets and toasts of its descendants above them. A sheet's content reads React context from the position
 * of the nearest host, so a host belongs below every provider that sheets use, and inside whatever the lock covers.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  // An object, so that repeating a message restarts the timeout.
  const [toast, setToast] = useState<ToastProps>();
  const [toastOffset, setToastOffset] = useState<number>();
  const hasOpenSheet = openSheetIds.length > 0;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeout = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  // Created once, because each sheet's effect depends on addSheet.
  const [actions] = useState(() => ({
    addSheet: (sheetId: string) => {
      setOpenSheetIds((ids) => [...ids, sheetId]);
      return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
    },
    showToast: (message: string, outcome: ToastProps['outcome'] = 'success') => setToast({ message, outcome }),
    setToastOffset,
  }));
  const overlays = useMemo(() => ({ openSheetIds, ...actions }), [openSheetIds, actions]);

  return (
    <OverlayContext value={overlays}>
      <View style={styles.fill}>
        <Portal.Host>
          <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.fill}>
            {children}
          </View>
        </Portal.Host>
        {toast && <Toast {...toast} bottomOffset={hasOpenSheet ? undefined : toastOffset} />}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
