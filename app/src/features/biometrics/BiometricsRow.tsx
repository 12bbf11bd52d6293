import { disableBiometricsEndpoint, enableBiometricsEndpoint, getHomeEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ErrorBanner } from '../../api/ErrorBanner';
import type { BiometryType } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useEnqueueSetting } from '../../outbox/useEnqueueSetting';
import { useSession } from '../../session/SessionContext';
import { Column, ListRow, SPACING, SwitchRow } from '../../ui';
import { BIOMETRY_ICONS } from '../reauthentication/biometryIcons';
import { PasswordSheet } from '../reauthentication/PasswordSheet';
import { useReauthenticatedMutation } from '../reauthentication/useReauthenticatedMutation';
import { useEnrolledBiometryType } from './useEnrolledBiometryType';

export function BiometricsRow(): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const { biometricKey } = useSession();
  const { key } = useStore(biometricKey.state);
  const enrolledType = useEnrolledBiometryType();
  const enqueueSetting = useEnqueueSetting();
  const registration = useReauthenticatedMutation(enableBiometricsEndpoint, [getHomeEndpoint]);
  const toggle = useAsyncAction(async (type: BiometryType) => {
    if (key) {
      await biometricKey.disable();
      enqueueSetting(disableBiometricsEndpoint, { body: { publicKey: key.publicKey } }, [getHomeEndpoint]);
      return;
    }
    const publicKey = await biometrics.createKey();
    if (await registration.mutate({ body: { publicKey } })) {
      biometricKey.enable(type, publicKey);
    }
  });

  const type = key?.type ?? enrolledType;
  if (!type) {
    return (
      <ListRow
        icon={BIOMETRY_ICONS.fingerprint}
        tone="neutral"
        title={t('biometrics.title')}
        subtitle={t('biometrics.notEnrolled')}
      />
    );
  }
  return (
    <Column gap="none" style={toggle.error && { paddingBottom: SPACING.md }}>
      <SwitchRow
        icon={BIOMETRY_ICONS[type]}
        title={t(`biometrics.names.${type}`)}
        subtitle={t('biometrics.purpose')}
        value={key !== undefined}
        onChange={() => toggle.run(type)}
      />
      <ErrorBanner error={toggle.error} />
      {registration.passwordPrompt && <PasswordSheet prompt={registration.passwordPrompt} />}
    </Column>
  );
}
