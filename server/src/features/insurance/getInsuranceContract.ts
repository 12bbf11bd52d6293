import type { InsuranceContractRecord } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';

export function getInsuranceContract(
  transaction: DatabaseTransaction,
  contractNo: string,
): Promise<InsuranceContractRecord> {
  return transaction
    .selectFrom('insuranceContracts')
    .selectAll()
    .where('contractNo', '=', contractNo)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `insurance contract ${contractNo} does not exist`));
}
