import { saveLanguageEndpoint, type Language } from '@tandem/core';
import { useEnqueueSetting } from '../../outbox/useEnqueueSetting';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that changes the app's language at once, and that of emails when the server receives it. */
export function useChangeLanguage(): (language: Language) => void {
  const { preferences } = useServices();
  const enqueueSetting = useEnqueueSetting();
  return (language) => {
    preferences.setState({ language });
    enqueueSetting(saveLanguageEndpoint, { body: { language } }, []);
  };
}
