import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useLayoutEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface BottomSheetProps extends SheetPanelProps {
  isOpen: boolean;
}

/**
 * Drawn by the nearest `OverlayHost`, not in a native modal, so that the lock can cover it. Its children are mounted
 * only while it is open. They receive the screen's navigation, but no other context from below the host.
 */
export function BottomSheet({ isOpen, ...panel }: BottomSheetProps): ReactElement | null {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  // A layout effect runs before the portal mounts the panel, so an input of the sheet can still take the focus.
  useLayoutEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  if (!isOpen) {
    return null;
  }

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...panel} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
