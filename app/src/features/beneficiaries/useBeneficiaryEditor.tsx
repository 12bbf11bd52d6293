import {
  beneficiaryListSchema,
  MAX_BENEFICIARY_COUNT,
  sumSharePct,
  type Beneficiary,
  type Province,
} from '@tandem/core';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { useDevice } from '../../device/DeviceContext';
import { BeneficiarySheet, type BeneficiaryInput } from './BeneficiarySheet';

/** The share proposed for a new beneficiary when the others already total 100%. */
const FALLBACK_SHARE_PCT = 10;

export interface BeneficiaryEditor {
  beneficiaries: Beneficiary[];
  /** Absent when the list is full. */
  addBeneficiary: (() => void) | undefined;
  editBeneficiary: (beneficiary: Beneficiary) => void;
  /** Returns whether the list can be saved. When it cannot, `hasTotalError` holds until it is corrected. */
  validateList: () => boolean;
  hasTotalError: boolean;
  sheet: ReactElement | undefined;
}

/** The state of a `BeneficiaryList`. */
export function useBeneficiaryEditor(
  beneficiaries: Beneficiary[],
  province: Province,
  onChange: (beneficiaries: Beneficiary[]) => void,
): BeneficiaryEditor {
  const device = useDevice();
  const [sheetValues, setSheetValues] = useState<BeneficiaryInput>();
  const [wasValidated, setWasValidated] = useState(false);
  const isValid = v.is(beneficiaryListSchema, beneficiaries);
  const editedIndex = beneficiaries.findIndex(({ id }) => id === sheetValues?.id);

  function addBeneficiary(): void {
    const remainingPct = 100 - sumSharePct(beneficiaries);
    const sharePct = remainingPct > 0 ? remainingPct : FALLBACK_SHARE_PCT;
    setSheetValues({ id: device.createUuid(), name: '', sharePct, revocable: true });
  }

  function changeList(newBeneficiaries: Beneficiary[]): void {
    setSheetValues(undefined);
    onChange(newBeneficiaries);
  }

  function applyBeneficiary(edited: Beneficiary): void {
    changeList(
      editedIndex === -1
        ? [...beneficiaries, edited]
        : beneficiaries.map((beneficiary, index) => (index === editedIndex ? edited : beneficiary)),
    );
  }

  function removeBeneficiary(): void {
    changeList(beneficiaries.filter((_beneficiary, index) => index !== editedIndex));
  }

  return {
    beneficiaries,
    addBeneficiary: beneficiaries.length < MAX_BENEFICIARY_COUNT ? addBeneficiary : undefined,
    editBeneficiary: setSheetValues,
    validateList() {
      setWasValidated(!isValid);
      return isValid;
    },
    hasTotalError: wasValidated && !isValid,
    sheet: sheetValues && (
      <BeneficiarySheet
        initialValues={sheetValues}
        province={province}
        onDone={applyBeneficiary}
        onRemove={editedIndex === -1 ? undefined : removeBeneficiary}
        onClose={() => setSheetValues(undefined)}
      />
    ),
  };
}
