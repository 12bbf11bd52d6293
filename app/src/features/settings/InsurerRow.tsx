import type { Home } from '@tandem/core';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneCall } from '../../device/usePhoneCall';
import { ListRow } from '../../ui';

export function InsurerRow({ insurer }: Pick<Home, 'insurer'>): ReactElement {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();

  return (
    <ListRow
      icon={Phone}
      title={t('settings.callInsurer', { name: insurer.name })}
      subtitle={insurer.phone}
      onPress={() => callPhone(insurer.phone)}
    />
  );
}
