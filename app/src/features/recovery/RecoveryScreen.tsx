import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../ui';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header="plain" footer={<Button label={t('states.restart')} onPress={() => resetErrorBoundary()} />}>
      <EmptyState icon={LifeBuoy} title={t('states.crashTitle')} message={t('states.crashMessage')} />
    </Screen>
  );
}
