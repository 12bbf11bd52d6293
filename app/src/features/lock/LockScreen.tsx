import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { getUsableBiometryType } from '../../session/createBiometricKey';
import type { LockReason } from '../../session/createLock';
import { useSession } from '../../session/SessionContext';
import { Button, Screen, useAndroidBackButton } from '../../ui';
import { BIOMETRY_ICONS } from '../reauthentication/biometryIcons';
import { LockGreeting } from './LockGreeting';
import { PasswordUnlockScreen } from './PasswordUnlockScreen';

export function LockScreen({ reason }: { reason: LockReason }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { lock, biometricKey } = useSession();
  const biometryType = useStore(biometricKey.state, getUsableBiometryType);
  const [isPasswordChosen, setIsPasswordChosen] = useState(false);
  const unlock = useAsyncAction(async () => {
    setIsPasswordChosen(false);
    // The hardware signs only after a match, so the signature itself needs no verification.
    const prompt = { title: t('lock.promptTitle'), cancelLabel: t('common.cancel') };
    if ((await biometricKey.sign(device.createUuid(), prompt)) !== undefined) {
      lock.unlock();
    }
  });
  const promptIfEnabled = useEffectEvent(() => {
    if (biometryType) {
      unlock.run();
    }
  });

  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => promptIfEnabled(), []);
  // A press must not reach the navigator below the lock.
  useAndroidBackButton(() => (isPasswordChosen ? setIsPasswordChosen(false) : BackHandler.exitApp()));

  const biometricAction = biometryType && { label: t(`lock.unlockWith.${biometryType}`), onPress: unlock.run };
  if (!biometricAction || isPasswordChosen) {
    return <PasswordUnlockScreen reason={reason} biometricAction={biometricAction} />;
  }

  const footer = (
    <>
      <Button {...biometricAction} icon={BIOMETRY_ICONS[biometryType]} />
      <Button label={t('reauthentication.usePassword')} variant="text" onPress={() => setIsPasswordChosen(true)} />
    </>
  );

  return (
    <Screen header="none" footer={footer}>
      <LockGreeting reason={reason} topFraction={0.2} />
      <ErrorBanner error={unlock.error} />
    </Screen>
  );
}
