import {
  dateSchema,
  isBirthDateAllowed,
  personalInfoSchema,
  sinSchema,
  type Address,
  type Enrolment,
  type PersonalInfo,
  type SavingsPlan,
} from '@tandem/core';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { toAddressInput } from '../address/AddressFields';
import { useAddressQuery } from '../address/queries';
import { usePlanToday } from '../plans/queries';

interface PersonalInfoInput {
  legalName: string;
  birthDate: string;
  address: Partial<Address>;
  sin: string;
}

export type PersonalInfoForm = UseFormReturn<PersonalInfoInput, unknown, PersonalInfo>;

/** The social insurance number exists only in this form's state. Once one is saved, a blank field keeps it. */
export function usePersonalInfoForm(plan: SavingsPlan, savedInfo: Enrolment['personalInfo']): PersonalInfoForm {
  const today = usePlanToday(plan);
  const memberAddress = useAddressQuery().data?.address;
  const schema = v.object({
    ...personalInfoSchema.entries,
    birthDate: v.pipe(
      dateSchema,
      v.check((date) => isBirthDateAllowed(date, today), 'birth_date_out_of_range'),
    ),
    sin: v.pipe(
      v.string(),
      v.transform((text) => (savedInfo && text.trim() === '' ? null : text)),
      v.nullable(sinSchema),
    ),
  });

  return useSchemaForm(schema, {
    legalName: savedInfo?.legalName ?? plan.holderName,
    birthDate: savedInfo?.birthDate ?? '',
    address: toAddressInput(savedInfo?.address ?? memberAddress, plan.province),
    sin: '',
  });
}
