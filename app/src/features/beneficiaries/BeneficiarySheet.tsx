import {
  BENEFICIARY_RELATIONS,
  beneficiarySchema,
  isRevocableByDefault,
  type Beneficiary,
  type Province,
} from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LeaveSheet } from '../../forms/LeaveSheet';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { Banner, BottomSheet, Button, ChipField, ListRow, RowGroup, Stepper, SwitchRow, TextField } from '../../ui';

/** A new beneficiary has no relation yet. */
export type BeneficiaryInput = Omit<Beneficiary, 'relation'> & Partial<Pick<Beneficiary, 'relation'>>;

interface BeneficiarySheetProps {
  initialValues: BeneficiaryInput;
  province: Province;
  onDone: (beneficiary: Beneficiary) => void;
  /** Absent for a new beneficiary. */
  onRemove: (() => void) | undefined;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function BeneficiarySheet({
  initialValues,
  province,
  onDone,
  onRemove,
  onClose,
}: BeneficiarySheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { control, formState, handleSubmit } = useSchemaForm(beneficiarySchema, initialValues);
  const share = useController({ control, name: 'sharePct' });
  const revocable = useController({ control, name: 'revocable' }).field;
  const relation = useWatch({ control, name: 'relation' });
  const isQuebecSpouse = relation !== undefined && !isRevocableByDefault(relation, province);

  const footer = (
    <>
      {share.fieldState.invalid && <Banner tone="error" message={t('fieldErrors.share_invalid')} />}
      <Button label={t('common.done')} onPress={handleSubmit(onDone)} />
      {onRemove && <Button variant="destructiveText" label={t('beneficiaries.remove')} onPress={onRemove} />}
    </>
  );
  const shareStepper = (
    <Stepper label={t('beneficiaries.share')} valuePct={share.field.value} onChange={share.field.onChange} />
  );

  return (
    <>
      <BottomSheet
        isOpen
        title={t(onRemove ? 'beneficiaries.edit' : 'beneficiaries.new')}
        footer={footer}
        onClose={formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
      >
        <TextField
          control={control}
          name="name"
          label={t('beneficiaries.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <ChipField
          control={control}
          name="relation"
          label={t('beneficiaries.relation')}
          options={BENEFICIARY_RELATIONS.map((value) => ({ value, label: t(`beneficiaries.relations.${value}`) }))}
          onChange={(chosenRelation) => revocable.onChange(isRevocableByDefault(chosenRelation, province))}
        />
        <RowGroup>
          <ListRow title={t('beneficiaries.share')} trailing={shareStepper} />
          <SwitchRow
            title={t('beneficiaries.revocable')}
            subtitle={t(revocable.value ? 'beneficiaries.revocableHint' : 'beneficiaries.irrevocableHint')}
            value={revocable.value}
            onChange={revocable.onChange}
          />
        </RowGroup>
        {!revocable.value && (
          <Banner
            tone="warning"
            lead={isQuebecSpouse ? t('beneficiaries.quebecDefault') : undefined}
            message={t('beneficiaries.consequence')}
          />
        )}
      </BottomSheet>
      <LeaveSheet isOpen={isConfirmingClose} onLeave={onClose} onKeepEditing={() => setIsConfirmingClose(false)} />
    </>
  );
}
