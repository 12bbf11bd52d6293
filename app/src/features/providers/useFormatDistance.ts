import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** Returns a function that yields `0.4 km`. */
export function useFormatDistance(): (distanceMeters: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (distanceMeters) => t('providers.kilometres', { distance: formatNumber(distanceMeters / 1000, 1) });
}
