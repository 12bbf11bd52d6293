import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Text } from '../../../ui';
import type { ClaimFieldProps, ValidClaimForm } from './claimFormSchema';
import { useExpenseCheck } from './useExpenseCheck';

interface ReviewButtonProps extends ClaimFieldProps {
  onValid: (values: ValidClaimForm) => void;
}

export function ReviewButton({ form, plan, onValid }: ReviewButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isAmountOutOfRange, violation } = useExpenseCheck({ form, plan });
  const { errors, isSubmitted } = useFormState({ control: form.control });

  function submitForm(): Promise<void> {
    Keyboard.dismiss();
    return form.handleSubmit(onValid)();
  }

  return (
    <>
      {/* On a small screen the invalid field may be scrolled out of view. */}
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Text variant="secondary" color="error" align="center">
          {t(errors.receipts ? 'claimForm.receiptMissing' : 'claimForm.incomplete')}
        </Text>
      )}
      <Button
        label={t('claimForm.review')}
        isDisabled={isAmountOutOfRange || violation !== undefined}
        onPress={submitForm}
      />
    </>
  );
}
