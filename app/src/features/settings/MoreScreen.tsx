import { signOutEndpoint } from '@tandem/core';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../session/SessionContext';
import { ListRow, RowGroup, Screen } from '../../ui';
import { AddressRow } from '../address/AddressRow';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { sessionManager } = useServices();
  const { api } = useSession();
  const signOut = useAsyncAction(async () => {
    await api.callEndpoint(signOutEndpoint, {});
    await sessionManager.endSession('signOut');
  });

  return (
    <Screen header="large" title={t('tabs.more')}>
      <RowGroup>
        <ListRow icon={Link} title={t('plans.link')} onPress={() => navigation.navigate('LinkPlan', {})} />
        <AddressRow />
        <ListRow icon={LogOut} isDestructive title={t('auth.signOut')} onPress={signOut.run} />
      </RowGroup>
      <ErrorBanner error={signOut.error} />
    </Screen>
  );
}
