import { sumSharePct, type Beneficiary } from '@tandem/core';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Banner, Button, ListRow, RowGroup, Text } from '../../ui';
import type { BeneficiaryEditor } from './useBeneficiaryEditor';

interface BeneficiaryListProps {
  editor: BeneficiaryEditor;
  /** These cannot be edited. */
  lockedBeneficiaries?: Beneficiary[];
}

export function BeneficiaryList({ editor, lockedBeneficiaries = [] }: BeneficiaryListProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { beneficiaries, addBeneficiary } = editor;
  const totalPct = sumSharePct(beneficiaries);

  function renderRow(beneficiary: Beneficiary): ReactElement {
    const isLocked = lockedBeneficiaries.some(({ id }) => id === beneficiary.id);
    const designation = t(beneficiary.revocable ? 'beneficiaries.revocable' : 'beneficiaries.irrevocable');
    return (
      <ListRow
        key={beneficiary.id}
        icon={isLocked ? Lock : User}
        tone={isLocked ? 'neutral' : 'savings'}
        title={beneficiary.name}
        subtitle={`${t(`beneficiaries.relations.${beneficiary.relation}`)} · ${designation}`}
        value={formatPercent(beneficiary.sharePct)}
        onPress={isLocked ? undefined : () => editor.editBeneficiary(beneficiary)}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {beneficiaries.length === 0 && (
          <ListRow
            icon={Scale}
            tone="neutral"
            title={t('beneficiaries.estate')}
            subtitle={t('beneficiaries.estateMessage')}
            value={formatPercent(100)}
          />
        )}
        {beneficiaries.map(renderRow)}
      </RowGroup>
      {editor.hasTotalError && <Banner tone="error" message={t('fieldErrors.shares_total_invalid')} />}
      {beneficiaries.length > 0 && totalPct !== 100 && (
        <Text variant="secondary" align="center">
          {t('beneficiaries.total', { total: formatPercent(totalPct) })}
        </Text>
      )}
      {addBeneficiary && (
        <Button isCompact variant="tonal" icon={Plus} label={t('beneficiaries.add')} onPress={addBeneficiary} />
      )}
      {editor.sheet}
    </>
  );
}
