import { getNextEnrolmentStep, listEnrolmentSteps, type EnrolmentStep, type SavingsFeature } from '@tandem/core';
import { useState } from 'react';
import { useAndroidBackButton } from '../../ui';
import type { StepControl } from './StepScreen';

interface StepNavigation extends Omit<StepControl, 'saveStep'> {
  goToNextStep: () => void;
  /** Opens a step from the summary, to which both Continue and Back then return. */
  editStep: (step: EnrolmentStep) => void;
}

/** Starts at the first step that is not among `completedSteps`. */
export function useStepNavigation(features: SavingsFeature[], completedSteps: EnrolmentStep[]): StepNavigation {
  const [{ step, isFromSummary }, setState] = useState({
    step: getNextEnrolmentStep(features, completedSteps),
    isFromSummary: false,
  });
  const steps = listEnrolmentSteps(features);
  const index = steps.indexOf(step);
  const previousStep = isFromSummary ? 'confirm' : steps[index - 1];
  const nextStep = isFromSummary ? 'confirm' : (steps[index + 1] ?? 'confirm');
  const goToPreviousStep = previousStep && ((): void => setState({ step: previousStep, isFromSummary: false }));
  useAndroidBackButton(goToPreviousStep);

  return {
    step,
    position: { current: index + 1, total: steps.length },
    goToPreviousStep,
    goToNextStep: () => setState({ step: nextStep, isFromSummary: false }),
    editStep: (editedStep) => setState({ step: editedStep, isFromSummary: true }),
  };
}
