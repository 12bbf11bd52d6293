import type { Beneficiary, Province } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { Button } from '../../ui';
import { BeneficiaryList } from '../beneficiaries/BeneficiaryList';
import { useBeneficiaryEditor } from '../beneficiaries/useBeneficiaryEditor';
import { StepScreen, type StepControl } from './StepScreen';

interface BeneficiariesStepProps {
  control: StepControl;
  beneficiaries: Beneficiary[];
  province: Province;
  onChange: (beneficiaries: Beneficiary[]) => void;
}

export function BeneficiariesStep({
  control,
  beneficiaries,
  province,
  onChange,
}: BeneficiariesStepProps): ReactElement {
  const { t } = useTranslation();
  const editor = useBeneficiaryEditor(beneficiaries, province, onChange);
  const save = useAsyncAction(async () => {
    if (editor.validateList()) {
      await control.saveStep({ step: 'beneficiaries', beneficiaries });
    }
  });

  return (
    <StepScreen
      control={control}
      message={t('enrolment.beneficiariesMessage')}
      error={save.error}
      footer={<Button label={t('common.continue')} isLoading={save.isPending} onPress={save.run} />}
    >
      <BeneficiaryList editor={editor} />
    </StepScreen>
  );
}
