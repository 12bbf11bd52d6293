import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { LeaveSheet } from './LeaveSheet';

interface LeaveGuard {
  /** Render it in the screen. */
  leaveSheet: ReactElement;
  /** Call it after a save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the screen is removed while `hasChanges`. `onDiscard` runs when the member confirms. */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => unknown): LeaveGuard {
  const navigation = useStackNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  // React Navigation lets an action through when it is dispatched again from the screen that prevented it.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  function leaveScreen(): void {
    if (pendingAction) {
      setPendingAction(undefined);
      void onDiscard?.();
      navigation.dispatch(pendingAction);
    }
  }

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    leaveSheet: (
      <LeaveSheet
        isOpen={pendingAction !== undefined}
        onLeave={leaveScreen}
        onKeepEditing={() => setPendingAction(undefined)}
      />
    ),
  };
}
