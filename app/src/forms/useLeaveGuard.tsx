import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { ConfirmSheet } from '../ui';

interface LeaveGuard {
  /** Render it in the screen. */
  leaveSheet: ReactElement;
  /** Call it after a save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the screen is removed while `hasChanges`. `onDiscard` runs when the member confirms. */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => unknown): LeaveGuard {
  const { t } = useTranslation();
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
      <ConfirmSheet
        isOpen={pendingAction !== undefined}
        isDestructive
        title={t('states.leaveTitle')}
        message={t('states.leaveMessage')}
        confirmLabel={t('states.leave')}
        cancelLabel={t('states.keepEditing')}
        onConfirm={leaveScreen}
        onClose={() => setPendingAction(undefined)}
      />
    ),
  };
}
