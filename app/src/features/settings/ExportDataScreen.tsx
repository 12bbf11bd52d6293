import { exportDataEndpoint, getHomeEndpoint } from '@tandem/core';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Sprout from 'lucide-react-native/icons/sprout';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import { Banner, Intro, ListRow, RowGroup, Screen } from '../../ui';
import { ReauthenticationButtons } from '../reauthentication/ReauthenticationButtons';
import { useReauthenticatedMutation } from '../reauthentication/useReauthenticatedMutation';

export function ExportDataScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { downloadDirectory } = useSession();
  const mutation = useReauthenticatedMutation(exportDataEndpoint, [getHomeEndpoint]);
  const share = useAsyncAction(async () => {
    const data = await mutation.mutate({ body: {} });
    if (data) {
      const path = `${downloadDirectory}/export.json`;
      await device.files.writeText(path, JSON.stringify(data, null, 2));
      await device
        .shareFile({ path, fileName: t('account.exportFileName'), mime: 'application/json' })
        .finally(() => device.files.delete(path));
    }
  });

  return (
    <Screen footer={<ReauthenticationButtons mutation={mutation} action={share} label={t('account.exportAndShare')} />}>
      <Intro title={t('account.exportTitle')} message={t('account.exportMessage')} />
      <ErrorBanner error={share.error} />
      <RowGroup>
        <ListRow
          icon={User}
          tone="neutral"
          title={t('account.exportAccount')}
          subtitle={t('account.exportAccountDetail')}
        />
        <ListRow icon={ShieldPlus} title={t('plans.insurance.name')} subtitle={t('account.exportInsuranceDetail')} />
        <ListRow
          icon={Sprout}
          tone="savings"
          title={t('plans.savings.name')}
          subtitle={t('account.exportSavingsDetail')}
        />
      </RowGroup>
      <Banner tone="warning" message={t('account.exportWarning')} />
    </Screen>
  );
}
