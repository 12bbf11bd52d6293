import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getUsableBiometryType } from '../../session/createBiometricKey';
import { useSession } from '../../session/SessionContext';
import { Banner } from '../../ui';

/** Explains why a member who enabled biometrics is asked for the password. */
export function BiometricFallbackBanner(): ReactElement | null {
  const { t } = useTranslation();
  const state = useStore(useSession().biometricKey.state);

  if (state.invalidatedType) {
    return <Banner tone="warning" message={t('reauthentication.enrolmentChanged')} />;
  }
  if (state.key && !getUsableBiometryType(state)) {
    return <Banner tone="info" message={t('reauthentication.tooManyFailures')} />;
  }
  return null;
}
