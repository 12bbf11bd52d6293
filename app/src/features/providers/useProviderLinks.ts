import type { Provider } from '@tandem/core';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { usePhoneCall } from '../../device/usePhoneCall';
import { useToast } from '../../ui';

interface ProviderLinks {
  callProvider: () => Promise<void>;
  openDirections: () => Promise<void>;
}

function buildDirectionsUrl({ name, lat, lng }: Provider): string {
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}`;
  }
  // A geo URI opens the member's own maps app. Parentheses delimit its label.
  return `geo:0,0?q=${lat},${lng}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
}

export function useProviderLinks(provider: Provider): ProviderLinks {
  const { t } = useTranslation();
  const device = useDevice();
  const callPhone = usePhoneCall();
  const showToast = useToast();

  return {
    callProvider: () => callPhone(provider.phone),
    openDirections: () =>
      device.openUrl(buildDirectionsUrl(provider)).catch(() => showToast(t('providers.directionsFailed'), 'failure')),
  };
}
