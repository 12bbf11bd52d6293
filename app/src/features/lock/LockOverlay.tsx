import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '../../session/SessionContext';
import { OverlayHost } from '../../ui';
import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so input survives; a cold start mounts them later. */
export function LockOverlay({ children }: { children: ReactNode }): ReactElement {
  const { reason } = useStore(useSession().lock.state);
  const isLocked = reason !== undefined;

  return (
    <View style={styles.fill}>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.fill, isLocked && styles.covered]}>
        {reason !== 'launch' && children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayHost>
            <LockScreen reason={reason} />
          </OverlayHost>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
