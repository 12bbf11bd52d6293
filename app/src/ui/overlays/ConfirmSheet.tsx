import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import type { PressHandler } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

interface ConfirmSheetProps extends Omit<BottomSheetProps, 'footer'> {
  /** Says what follows from confirming. */
  message: string;
  confirmLabel: string;
  /** Does not close the sheet, so that the caller can show progress and a failure in it. */
  onConfirm: PressHandler;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet cannot be closed while it is loading. */
  isLoading?: boolean;
}

export function ConfirmSheet({
  isOpen,
  title,
  onClose,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function closeUnlessLoading(): void {
    if (!isLoading) {
      onClose();
    }
  }

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="text" isDisabled={isLoading} onPress={onClose} />
    </>
  );

  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={closeUnlessLoading} footer={footer}>
      <Text color="onSurfaceVariant">{message}</Text>
      {children}
    </BottomSheet>
  );
}
