import { useTranslation } from 'react-i18next';
import { useToast } from '../ui';
import { useDevice } from './DeviceContext';

/** Drops an extension, whose digits would otherwise be dialled as part of the number. */
function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[a-z#,].*/i, '').replace(/[^\d+]/g, '')}`;
}

/** Returns a function that opens the dialler, or shows the number on a device that has none. */
export function usePhoneCall(): (phone: string) => Promise<void> {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();

  return (phone) =>
    device.openUrl(buildPhoneUrl(phone)).catch(() => showToast(t('states.callFailed', { phone }), 'failure'));
}
