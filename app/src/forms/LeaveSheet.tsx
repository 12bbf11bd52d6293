import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui';

interface LeaveSheetProps {
  isOpen: boolean;
  onLeave: () => void;
  onKeepEditing: () => void;
}

/** Asks before unsaved input is lost. */
export function LeaveSheet({ isOpen, onLeave, onKeepEditing }: LeaveSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      title={t('states.leaveTitle')}
      message={t('states.leaveMessage')}
      confirmLabel={t('states.leave')}
      cancelLabel={t('states.keepEditing')}
      onConfirm={onLeave}
      onClose={onKeepEditing}
    />
  );
}
