import { formatPostalCode, PROVINCES, type Address, type Province } from '@tandem/core';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { FieldRow, SelectField, TextField } from '../../ui';

/** Returns the initial values of `AddressFields`. */
export function toAddressInput(address: Address | null | undefined, defaultProvince?: Province): Partial<Address> {
  return address
    ? { ...address, unit: address.unit ?? '', postalCode: formatPostalCode(address.postalCode) }
    : { street: '', unit: '', city: '', province: defaultProvince, postalCode: '' };
}

/** Edits the `address` field of the enclosing `FormProvider`. */
export function AddressFields(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = useFormContext<{ address: Address }>();
  const provinceOptions = PROVINCES.map((value) => ({ value, label: t(`address.provinces.${value}`) })).sort(
    (first, second) => first.label.localeCompare(second.label, language),
  );

  return (
    <>
      <TextField
        control={control}
        name="address.street"
        label={t('address.street')}
        // React Native maps address-line1 to the province on Android, and address-line2 to the city.
        autoComplete="street-address"
        textContentType="streetAddressLine1"
        autoCapitalize="words"
      />
      <FieldRow>
        <TextField
          control={control}
          name="address.unit"
          label={t('address.unit')}
          autoComplete="postal-address-extended"
          textContentType="streetAddressLine2"
        />
        <TextField
          control={control}
          name="address.city"
          label={t('address.city')}
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          autoCapitalize="words"
        />
      </FieldRow>
      <SelectField control={control} name="address.province" label={t('address.province')} options={provinceOptions} />
      <TextField
        control={control}
        name="address.postalCode"
        label={t('address.postalCode')}
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
