import type { Home } from '@tandem/core';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildPhoneUrl } from '../../device/buildPhoneUrl';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { ListRow, Text } from '../../ui';

export function InsurerRow({ insurer }: Pick<Home, 'insurer'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const call = useAsyncAction(() => device.openUrl(buildPhoneUrl(insurer.phone)));

  return (
    <ListRow
      icon={Phone}
      title={t('settings.callInsurer', { name: insurer.name })}
      subtitle={insurer.phone}
      onPress={call.run}
    >
      {call.error && (
        <Text role="alert" variant="secondary" color="error">
          {t('settings.callFailed')}
        </Text>
      )}
    </ListRow>
  );
}
