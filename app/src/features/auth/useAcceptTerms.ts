import { TERMS_VERSION, type TermsAcceptance } from '@tandem/core';
import { useDevice } from '../../device/DeviceContext';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that records on the phone, and returns, an acceptance of the current terms. */
export function useAcceptTerms(): () => TermsAcceptance {
  const { clock } = useDevice();
  const { preferences } = useServices();
  const language = useLanguage();
  return () => {
    const termsAcceptance = { version: TERMS_VERSION, language, acceptedAt: clock.now().toISOString() };
    preferences.setState({ termsAcceptance });
    return termsAcceptance;
  };
}
