import type { EnrolmentStep, EnrolmentStepRequest } from '@tandem/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreachableError } from '../../api/ApiError';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useIsServerUnreachable } from '../../services/ServicesContext';
import { Banner, Intro, Screen } from '../../ui';

/** What the flow gives each of its steps. */
export interface StepControl {
  step: EnrolmentStep;
  position: { current: number; total: number };
  /** Absent on the first step. */
  goToPreviousStep: (() => void) | undefined;
  /** Saves the step on the server, then moves on. */
  saveStep: (request: EnrolmentStepRequest) => Promise<void>;
}

interface StepScreenProps {
  control: StepControl;
  message?: string;
  /** The failure of the step's latest request. */
  error: Error | undefined;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ control, message, error, footer, children }: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const needsConnection = useIsServerUnreachable() || error instanceof UnreachableError;
  const notice = needsConnection ? (
    <Banner tone="warning" icon={CloudOff} lead={t('enrolment.offline')} message={t('enrolment.offlineMessage')} />
  ) : (
    <ErrorBanner error={error} />
  );

  return (
    <Screen
      header={control.goToPreviousStep ? 'back' : 'plain'}
      title={t('common.stepOf', control.position)}
      step={control.position}
      onBack={control.goToPreviousStep}
      action={{ icon: X, label: t('common.close'), onPress: () => navigation.goBack() }}
      footer={
        <>
          {notice}
          {footer}
        </>
      }
    >
      <Intro title={t(`enrolment.titles.${control.step}`)} message={message} />
      {children}
    </Screen>
  );
}
