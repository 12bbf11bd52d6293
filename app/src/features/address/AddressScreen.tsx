import { addressSchema, getAddressEndpoint, getHomeEndpoint, saveAddressEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useQueuedSave } from '../../forms/useQueuedSave';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { OutboxEntryNotice } from '../../outbox/OutboxEntryNotice';
import { QueryScreen } from '../../query/QueryScreen';
import { StaleDataBanner } from '../../query/StaleDataBanner';
import { Button, Screen, SkeletonFields, Text } from '../../ui';
import { useHomeQuery } from '../plans/queries';
import { AddressFields, toAddressInput } from './AddressFields';
import { ADDRESS_RESOURCE_KEY, useAddressQuery, useQueuedAddress } from './queries';

const addressFormSchema = v.object({ address: addressSchema });

function AddressForm(): ReactElement {
  const { t } = useTranslation();
  const addressQuery = useAddressQuery();
  const queued = useQueuedAddress();
  const province = useHomeQuery().data?.member.province ?? undefined;
  const form = useSchemaForm(addressFormSchema, {
    address: toAddressInput(queued?.body ?? addressQuery.data?.address, province),
  });
  const { saveAndLeave, leaveSheet } = useQueuedSave(form.formState.isDirty);
  const save = useFormSubmit(form, ({ address }) =>
    saveAndLeave({
      resourceKey: ADDRESS_RESOURCE_KEY,
      endpoint: saveAddressEndpoint,
      input: { body: address },
      invalidatedEndpoints: [getAddressEndpoint, getHomeEndpoint],
    }),
  );

  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <Button label={t('common.save')} isLoading={save.isPending} onPress={save.run} />
    </>
  );

  return (
    <Screen title={t('address.title')} footer={footer}>
      {queued && !save.isPending ? (
        <OutboxEntryNotice entry={queued.entry} />
      ) : (
        <StaleDataBanner query={addressQuery} />
      )}
      <Text color="onSurfaceVariant">{t('address.purpose')}</Text>
      <FormProvider {...form}>
        <AddressFields />
      </FormProvider>
      {leaveSheet}
    </Screen>
  );
}

export function AddressScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryScreen title={t('address.title')} query={useAddressQuery()} skeleton={<SkeletonFields fieldCount={4} />}>
      {() => <AddressForm />}
    </QueryScreen>
  );
}
