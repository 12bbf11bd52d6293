import type { Reauthentication } from '@tandem/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { AsyncAction } from '../../forms/useAsyncAction';
import { useConnectionFailure } from '../../services/ServicesContext';
import { getUsableBiometryType } from '../../session/createBiometricKey';
import { useSession } from '../../session/SessionContext';
import { Banner, Button } from '../../ui';
import { BIOMETRY_ICONS } from './biometryIcons';
import { PasswordSheet } from './PasswordSheet';
import type { ReauthenticationControls } from './useReauthenticatedMutation';

interface ReauthenticationButtonsProps {
  mutation: ReauthenticationControls;
  /** Calls `mutation.mutate`. The screen shows its `error`. */
  action: AsyncAction;
  /** The button's label for a member without biometrics. */
  label: string;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

/** The footer of a screen whose request needs reauthentication. */
export function ReauthenticationButtons({
  mutation,
  action,
  label,
  isDisabled = false,
  isDestructive = false,
}: ReauthenticationButtonsProps): ReactElement {
  const { t } = useTranslation();
  const connectionFailure = useConnectionFailure();
  const biometryType = useStore(useSession().biometricKey.state, getUsableBiometryType);

  function runAction(method: Reauthentication['method']): void {
    mutation.selectMethod(method);
    action.run();
  }

  // Offline does not disable the buttons, because reported connectivity can be wrong.
  return (
    <>
      {connectionFailure && !action.error && (
        <Banner tone="warning" icon={CloudOff} message={t(`reauthentication.${connectionFailure}`)} />
      )}
      <Button
        label={biometryType ? t(`reauthentication.confirmWith.${biometryType}`) : label}
        icon={biometryType && BIOMETRY_ICONS[biometryType]}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={action.isPending && !mutation.passwordPrompt}
        isDisabled={isDisabled}
        onPress={() => runAction('biometric')}
      />
      {biometryType && (
        <Button
          label={t('reauthentication.usePassword')}
          variant="text"
          isDisabled={isDisabled || action.isPending}
          onPress={() => runAction('password')}
        />
      )}
      {mutation.passwordPrompt && <PasswordSheet prompt={mutation.passwordPrompt} />}
    </>
  );
}
