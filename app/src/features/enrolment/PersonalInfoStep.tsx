import type { IsoDate } from '@tandem/core';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { Button, DateField, SectionHeader, TextField } from '../../ui';
import { AddressFields } from '../address/AddressFields';
import { StepScreen, type StepControl } from './StepScreen';
import type { PersonalInfoForm } from './usePersonalInfoForm';

interface PersonalInfoStepProps {
  control: StepControl;
  form: PersonalInfoForm;
  today: IsoDate;
  sinLast3: string | undefined;
}

export function PersonalInfoStep({ control, form, today, sinLast3 }: PersonalInfoStepProps): ReactElement {
  const { t } = useTranslation();
  const save = useFormSubmit(form, async (personalInfo) => {
    await control.saveStep({ step: 'personalInfo', personalInfo });
    form.reset({ ...form.getValues(), sin: '' });
  });

  return (
    <StepScreen
      control={control}
      message={t('enrolment.personalInfoMessage')}
      error={save.error}
      footer={<Button label={t('common.continue')} isLoading={save.isPending} onPress={save.run} />}
    >
      <TextField
        control={form.control}
        name="legalName"
        label={t('enrolment.legalName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField
        control={form.control}
        name="birthDate"
        label={t('enrolment.birthDate')}
        today={today}
        maxDate={today}
        isYearFirst
      />
      <TextField
        control={form.control}
        name="sin"
        label={t('enrolment.sin')}
        placeholder={sinLast3 && t('enrolment.maskedSin', { sinLast3 })}
        hint={t(sinLast3 === undefined ? 'enrolment.sinHint' : 'enrolment.savedSinHint')}
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
      />
      <SectionHeader title={t('enrolment.homeAddress')} />
      <FormProvider {...form}>
        <AddressFields />
      </FormProvider>
    </StepScreen>
  );
}
