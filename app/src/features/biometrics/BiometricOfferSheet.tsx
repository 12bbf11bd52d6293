import { enableBiometricsEndpoint, getHomeEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useApiMutation } from '../../query/useApiMutation';
import { useServices } from '../../services/ServicesContext';
import type { BiometricOffer } from '../../session/createSessionManager';
import { useSession } from '../../session/SessionContext';
import { ConfirmSheet, ListRow, RowGroup, useToast } from '../../ui';
import { BIOMETRY_ICONS } from '../reauthentication/biometryIcons';

export function BiometricOfferSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const { sessionManager } = useServices();
  const { biometricKey } = useSession();
  const showToast = useToast();
  const offer = useStore(sessionManager.state, (state) => state.biometricOffer);
  const registerKey = useApiMutation(enableBiometricsEndpoint, [getHomeEndpoint]);
  const enable = useAsyncAction(async ({ type, password }: BiometricOffer) => {
    const publicKey = await biometrics.createKey();
    await registerKey({ body: { publicKey, reauthentication: { method: 'password', password } } });
    biometricKey.enable(type, publicKey);
    sessionManager.closeBiometricOffer();
    showToast(t('biometrics.enabled'));
  });
  if (!offer) {
    return null;
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('biometrics.offerTitle')}
      message={t('biometrics.offerMessage')}
      confirmLabel={t('biometrics.turnOn')}
      cancelLabel={t('biometrics.notNow')}
      isLoading={enable.isPending}
      onConfirm={() => enable.run(offer)}
      onClose={() => sessionManager.closeBiometricOffer()}
    >
      <RowGroup>
        <ListRow
          icon={BIOMETRY_ICONS[offer.type]}
          title={t(`biometrics.names.${offer.type}`)}
          subtitle={t('biometrics.warning')}
        />
      </RowGroup>
      <ErrorBanner error={enable.error} />
    </ConfirmSheet>
  );
}
