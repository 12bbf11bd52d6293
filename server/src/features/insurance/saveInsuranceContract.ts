import type { InsuranceContractRecord } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';

export async function saveInsuranceContract(
  transaction: DatabaseTransaction,
  contractNo: string,
  record: InsuranceContractRecord,
): Promise<void> {
  const columns = { ...record, features: JSON.stringify(record.features), benefits: JSON.stringify(record.benefits) };
  await transaction
    .insertInto('insuranceContracts')
    .values({ contractNo, ...columns })
    .onConflict((conflict) => conflict.column('contractNo').doUpdateSet(columns))
    .execute();
}
