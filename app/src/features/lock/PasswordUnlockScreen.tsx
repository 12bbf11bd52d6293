import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useDevice } from '../../device/DeviceContext';
import { useServices } from '../../services/ServicesContext';
import type { LockReason } from '../../session/createLock';
import { useSession } from '../../session/SessionContext';
import { Banner, Button, ConfirmSheet, PasswordField, Screen, TextLink, type Action } from '../../ui';
import { BiometricFallbackBanner } from '../reauthentication/BiometricFallbackBanner';
import { usePasswordForm } from '../reauthentication/usePasswordForm';
import { LockGreeting } from './LockGreeting';
import { OfflineUnlockError, unlockWithPassword } from './unlockWithPassword';

interface PasswordUnlockScreenProps {
  reason: LockReason;
  biometricAction: Action | undefined;
}

export function PasswordUnlockScreen({ reason, biometricAction }: PasswordUnlockScreenProps): ReactElement {
  const { t } = useTranslation();
  const deviceName = useDevice().name;
  const { publicApi, sessionManager } = useServices();
  const session = useSession();
  const [isResetOpen, setIsResetOpen] = useState(false);
  const { control, submit } = usePasswordForm((password) =>
    unlockWithPassword({ session, publicApi, sessionManager, deviceName }, password),
  );

  const footer = (
    <>
      <Button label={t('lock.unlock')} isLoading={submit.isPending} onPress={submit.run} />
      {biometricAction && <Button {...biometricAction} variant="text" isDisabled={submit.isPending} />}
    </>
  );

  return (
    <Screen header="none" footer={footer}>
      <LockGreeting reason={reason} topFraction={0.07} />
      <BiometricFallbackBanner />
      <PasswordField control={control} name="password" label={t('auth.password')} onSubmitEditing={submit.run} />
      {submit.error instanceof OfflineUnlockError ? (
        <Banner tone="error" icon={CloudOff} message={t('lock.connectionRequired')} />
      ) : (
        <ErrorBanner error={submit.error} />
      )}
      <TextLink label={t('auth.forgotPassword')} onPress={() => setIsResetOpen(true)} />
      <ConfirmSheet
        isOpen={isResetOpen}
        title={t('auth.resetTitle')}
        message={t('lock.resetMessage')}
        confirmLabel={t('lock.signOutAndReset')}
        onConfirm={() => sessionManager.endSession(session, 'forgottenPassword')}
        onClose={() => setIsResetOpen(false)}
      />
    </Screen>
  );
}
