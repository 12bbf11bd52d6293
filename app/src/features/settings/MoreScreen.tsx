import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow, RowGroup, Screen, SectionHeader, Text } from '../../ui';
import { AddressRow } from '../address/AddressRow';
import { BiometricsRow } from '../biometrics/BiometricsRow';
import { useUnreadCount } from '../notifications/queries';
import { useHomeQuery } from '../plans/queries';
import { InsurerRow } from './InsurerRow';
import { LanguageRow } from './LanguageRow';
import { SignOutSheet } from './SignOutSheet';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { appVersion } = useDevice();
  const home = useHomeQuery().data;
  const unreadCount = useUnreadCount();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const planCount = home && home.insurancePlans.length + home.savingsPlans.length;

  return (
    <Screen header="large" title={t('tabs.more')}>
      <RowGroup>
        <ListRow
          icon={Bell}
          title={t('notifications.title')}
          badge={
            unreadCount > 0 ? { label: t('notifications.unread', { count: unreadCount }), tone: 'info' } : undefined
          }
          hasChevron
          onPress={() => navigation.navigate('Notifications')}
        />
        <ListRow
          icon={Link}
          title={t('plans.linkedPlans')}
          subtitle={planCount ? t('plans.planCount', { count: planCount }) : undefined}
          onPress={() => navigation.navigate('LinkedPlans')}
        />
        <AddressRow />
        <LanguageRow />
      </RowGroup>

      <SectionHeader title={t('settings.security')} />
      <RowGroup>
        <BiometricsRow />
        <ListRow
          icon={AtSign}
          title={t('auth.email')}
          subtitle={home?.member.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow icon={KeyRound} title={t('auth.password')} onPress={() => navigation.navigate('ChangePassword')} />
        <ListRow icon={Smartphone} title={t('sessions.title')} onPress={() => navigation.navigate('Sessions')} />
      </RowGroup>

      <SectionHeader title={t('settings.help')} />
      <RowGroup>
        {home && <InsurerRow insurer={home.insurer} />}
        <ListRow icon={FileText} title={t('settings.terms')} onPress={() => navigation.navigate('Terms')} />
        <ListRow icon={Download} title={t('account.export')} onPress={() => navigation.navigate('ExportData')} />
      </RowGroup>

      <RowGroup>
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t('auth.signOut')}
          hasChevron={false}
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          icon={Trash}
          isDestructive
          title={t('account.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text variant="caption" align="center">
        {t('settings.version', { version: appVersion })}
      </Text>
      <SignOutSheet
        isOpen={isSignOutOpen}
        message={t('settings.signOutMessage')}
        onClose={() => setIsSignOutOpen(false)}
      />
    </Screen>
  );
}
