import type { ActionItem, Home } from '@tandem/core';
import type { TFunction } from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Gift from 'lucide-react-native/icons/gift';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Sprout from 'lucide-react-native/icons/sprout';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, type Format } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { IconButton, ListRow, type IconComponent, type Tone } from '../../ui';
import { getPatientName } from '../claims/claimLabels';
import { openActionItem } from './openActionItem';

const APPEARANCES: Record<ActionItem['kind'], { icon: IconComponent; tone: Tone }> = {
  documentsRequested: { icon: FilePlus, tone: 'warning' },
  refusedDraft: { icon: CircleAlert, tone: 'warning' },
  waitingDraft: { icon: CloudOff, tone: 'primary' },
  depositAccountMissing: { icon: Landmark, tone: 'warning' },
  unfinishedClaim: { icon: Pencil, tone: 'primary' },
  hsaRemainder: { icon: Wallet, tone: 'primary' },
  hsaExpiring: { icon: CalendarClock, tone: 'primary' },
  hsaRunOutEnding: { icon: CalendarClock, tone: 'primary' },
  benefitExpiring: { icon: CalendarClock, tone: 'primary' },
  unclaimedMatch: { icon: Gift, tone: 'savings' },
  unfinishedEnrolment: { icon: Sprout, tone: 'savings' },
  rrspDeadline: { icon: CalendarClock, tone: 'savings' },
};

function buildTextValues(t: TFunction, format: Format, home: Home, item: ActionItem): Record<string, unknown> {
  const plan = home.insurancePlans.find(({ id }) => id === item.planId);
  return {
    ...item,
    context: item.amountCents === null ? 'noAmount' : undefined,
    amount: format.formatShortAmount(item.amountCents ?? 0),
    date: item.deadline && format.formatShortDate(item.deadline),
    rate: item.kind === 'unclaimedMatch' && format.formatPercent(item.ratePct),
    benefit: item.kind === 'benefitExpiring' && t(`claims.shortBenefits.${item.benefitCode}`),
    patient: item.kind === 'benefitExpiring' && plan && getPatientName(plan, item.patientId),
  };
}

interface ActionItemRowProps {
  home: Home;
  item: ActionItem;
  onDismiss: () => void;
}

export function ActionItemRow({ home, item, onDismiss }: ActionItemRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const values = buildTextValues(t, useFormat(), home, item);
  const title = t(`actionItems.${item.kind}.title`, values);

  return (
    <ListRow
      {...APPEARANCES[item.kind]}
      title={title}
      subtitle={t(`actionItems.${item.kind}.subtitle`, values)}
      onPress={() => openActionItem(navigation, item)}
      trailing={
        !item.isRequired && (
          <IconButton
            icon={X}
            size={28}
            color="onSurfaceVariant"
            label={t('actionItems.dismiss', { title })}
            onPress={onDismiss}
          />
        )
      }
    />
  );
}
