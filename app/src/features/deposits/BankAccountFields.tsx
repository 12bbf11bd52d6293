import { bankAccountSchema, findInstitutionName, type BankAccount } from '@tandem/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useLanguage } from '../../i18n/useLanguage';
import { Banner, FieldRow, TextField } from '../../ui';
import { Cheque } from './Cheque';

export const EMPTY_BANK_ACCOUNT: BankAccount = { institution: '', transit: '', accountNumber: '' };

/** The cheque and the three fields of a form made with `useSchemaForm(bankAccountSchema, EMPTY_BANK_ACCOUNT)`. */
export function BankAccountFields({ control }: { control: Control<BankAccount, unknown, BankAccount> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [focusedName, setFocusedName] = useState<keyof BankAccount>();
  const institution = v.safeParse(bankAccountSchema.entries.institution, useWatch({ control, name: 'institution' }));
  const institutionName = institution.success ? findInstitutionName(institution.output, language) : undefined;

  function renderField(name: keyof BankAccount, hint: string = t(`deposits.hints.${name}`)): ReactElement {
    return (
      <TextField
        control={control}
        name={name}
        label={t(`deposits.fields.${name}`)}
        hint={hint}
        inputMode="numeric"
        autoComplete="off"
        importantForAutofill="no"
        onFocus={() => setFocusedName(name)}
        onBlur={() => setFocusedName((currentName) => (currentName === name ? undefined : currentName))}
      />
    );
  }

  return (
    <>
      <Cheque highlightedName={focusedName} />
      <FieldRow>
        {renderField('transit')}
        {renderField('institution', institutionName)}
      </FieldRow>
      {institution.success && institutionName === undefined && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('deposits.unknownInstitution', { institution: institution.output })}
        />
      )}
      {renderField('accountNumber')}
      <Banner tone="neutral" message={t('deposits.whereToFind')} />
    </>
  );
}
