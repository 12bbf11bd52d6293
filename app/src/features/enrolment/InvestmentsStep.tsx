import { allocationSchema, type Fund } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { Button } from '../../ui';
import { AllocatedBar } from '../investments/AllocatedBar';
import { getDraftAllocation, type AllocationDraft } from '../investments/allocationDraft';
import { AllocationEditor } from '../investments/AllocationEditor';
import { StepScreen, type StepControl } from './StepScreen';

interface InvestmentsStepProps {
  control: StepControl;
  funds: Fund[];
  draft: AllocationDraft;
  onChange: (draft: AllocationDraft) => void;
}

export function InvestmentsStep({ control, funds, draft, onChange }: InvestmentsStepProps): ReactElement {
  const { t } = useTranslation();
  const allocation = getDraftAllocation(draft, funds);
  const save = useAsyncAction(() => control.saveStep({ step: 'investments', allocation }));

  const footer = (
    <>
      <AllocatedBar funds={funds} draft={draft} />
      <Button
        label={t('common.continue')}
        isDisabled={!v.is(allocationSchema, allocation)}
        isLoading={save.isPending}
        onPress={save.run}
      />
    </>
  );

  return (
    <StepScreen control={control} error={save.error} footer={footer}>
      <AllocationEditor funds={funds} draft={draft} onChange={onChange} />
    </StepScreen>
  );
}
