import {
  getEnrolmentEndpoint,
  getHomeEndpoint,
  saveEnrolmentStepEndpoint,
  type Beneficiary,
  type Enrolment,
  type EnrolmentStepRequest,
  type SavingsPlan,
} from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useApiMutation } from '../../query/useApiMutation';
import { useGoalForm } from '../goals/useGoalForm';
import { createAllocationDraft, type AllocationDraft } from '../investments/allocationDraft';
import { usePlanToday } from '../plans/queries';
import { BeneficiariesStep } from './BeneficiariesStep';
import { ConfirmStep } from './ConfirmStep';
import { GoalStep } from './GoalStep';
import { InvestmentsStep } from './InvestmentsStep';
import { PersonalInfoStep } from './PersonalInfoStep';
import { RateStep } from './RateStep';
import { usePersonalInfoForm } from './usePersonalInfoForm';
import { useStepNavigation } from './useStepNavigation';

/** The rate proposed when the employer has no match. */
const DEFAULT_RATE_PCT = 3;

/** The unsaved input of the steps that have no form. */
interface Drafts {
  beneficiaries?: Beneficiary[];
  investments?: AllocationDraft;
  contributionRate?: number;
}

interface EnrolmentFlowProps {
  plan: SavingsPlan;
  initialEnrolment: Enrolment;
  onConfirmed: (ratePct: number) => void;
}

/** Holds the input of every step, so that moving between steps loses nothing. */
export function EnrolmentFlow({ plan, initialEnrolment, onConfirmed }: EnrolmentFlowProps): ReactElement {
  const today = usePlanToday(plan);
  const saveEnrolmentStep = useApiMutation(saveEnrolmentStepEndpoint, [getEnrolmentEndpoint, getHomeEndpoint]);
  const [enrolment, setEnrolment] = useState(initialEnrolment);
  const { goToNextStep, editStep, ...navigation } = useStepNavigation(plan.features, enrolment.completedSteps);
  const personalInfoForm = usePersonalInfoForm(plan, enrolment.personalInfo);
  const goalForm = useGoalForm(enrolment.goal ?? undefined, today);
  const [drafts, setDrafts] = useState<Drafts>({});
  const hasDrafts = Object.values(drafts).some((draft) => draft !== undefined);
  // `formState` subscribes only to what a render reads, so both forms are read before the `||`.
  const { isDirty: hasPersonalInfoChanges } = personalInfoForm.formState;
  const { isDirty: hasGoalChanges } = goalForm.formState;
  const { leaveSheet } = useLeaveGuard(hasDrafts || hasPersonalInfoChanges || hasGoalChanges);

  async function saveStep(body: EnrolmentStepRequest): Promise<void> {
    setEnrolment(await saveEnrolmentStep({ params: { planId: plan.id }, body }));
    setDrafts((latestDrafts) => ({ ...latestDrafts, [body.step]: undefined }));
    goToNextStep();
  }

  const control = { ...navigation, saveStep };
  const savedRatePct = enrolment.contributionRatePct ?? plan.matchFormula?.maxRatePct ?? DEFAULT_RATE_PCT;
  const savedAllocationDraft = enrolment.allocation
    ? createAllocationDraft('custom', enrolment.allocation)
    : createAllocationDraft('guided', plan.allocation);

  const screensByStep = {
    personalInfo: (
      <PersonalInfoStep
        control={control}
        form={personalInfoForm}
        today={today}
        sinLast3={enrolment.personalInfo?.sinLast3}
      />
    ),
    goal: <GoalStep control={control} form={goalForm} today={today} />,
    beneficiaries: (
      <BeneficiariesStep
        control={control}
        beneficiaries={drafts.beneficiaries ?? enrolment.beneficiaries ?? []}
        province={enrolment.personalInfo?.address.province ?? plan.province}
        onChange={(beneficiaries) => setDrafts({ ...drafts, beneficiaries })}
      />
    ),
    investments: (
      <InvestmentsStep
        control={control}
        funds={plan.funds}
        draft={drafts.investments ?? savedAllocationDraft}
        onChange={(investments) => setDrafts({ ...drafts, investments })}
      />
    ),
    contributionRate: (
      <RateStep
        control={control}
        plan={plan}
        enrolment={enrolment}
        ratePct={drafts.contributionRate ?? savedRatePct}
        onChange={(contributionRate) => setDrafts({ ...drafts, contributionRate })}
      />
    ),
    confirm: (
      <ConfirmStep
        control={control}
        plan={plan}
        enrolment={enrolment}
        onEdit={editStep}
        onConfirmed={() => onConfirmed(savedRatePct)}
      />
    ),
  };

  return (
    <>
      {screensByStep[control.step]}
      {leaveSheet}
    </>
  );
}
