import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useField } from '../../../ui';
import { ReceiptsInput } from '../receipts/ReceiptsInput';
import type { ClaimForm } from './claimFormSchema';

export function ReceiptsField({ form: { control } }: { form: ClaimForm }): ReactElement {
  const { t } = useTranslation();
  const { errorText, onChange } = useField({ control, name: 'receipts' });
  const receipts = useWatch({ control, name: 'receipts' });

  return (
    <ReceiptsInput receipts={receipts} onChange={onChange} hint={t('claimForm.receiptsHint')} errorText={errorText} />
  );
}
