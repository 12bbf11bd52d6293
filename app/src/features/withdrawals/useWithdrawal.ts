import {
  createWithdrawalEndpoint,
  getTransactionEndpoint,
  type Transaction,
  type WithdrawalRequest,
} from '@tandem/core';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { useDevice } from '../../device/DeviceContext';
import { invalidateEndpoints } from '../../query/invalidateEndpoints';
import { useApiQuery } from '../../query/useApiQuery';
import { useSession } from '../../session/SessionContext';
import { createStoredValue } from '../../storage/createStoredValue';
import {
  useReauthenticatedMutation,
  type ReauthenticationControls,
} from '../reauthentication/useReauthenticatedMutation';
import { LEDGER_ENDPOINTS } from '../transactions/ledgerEndpoints';

export interface Withdrawal {
  /** Present once the server is known to hold the withdrawal. */
  transaction: Transaction | undefined;
  reauthentication: ReauthenticationControls;
  request: (fields: Pick<WithdrawalRequest, 'accountId' | 'amountCents'>) => Promise<void>;
}

/**
 * One withdrawal from a plan. Its id is stored before the first request and kept until the member has seen the result,
 * so that confirming again after a lost response, even after a restart, cannot pay twice.
 */
export function useWithdrawal(planId: string): Withdrawal {
  const device = useDevice();
  const { requestIdStorage, queryClient } = useSession();
  const storedId = createStoredValue(requestIdStorage, `withdrawals/${planId}`, v.string());
  const [id] = useState(() => storedId.get() ?? device.createUuid());
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(() => storedId.get() !== undefined);
  const [response, setResponse] = useState<Transaction>();
  const mutation = useReauthenticatedMutation(createWithdrawalEndpoint, []);
  const lookupQuery = useApiQuery(
    getTransactionEndpoint,
    { params: { transactionId: id } },
    { isEnabled: isOutcomeUnknown },
  );
  const transaction = response ?? lookupQuery.data;

  useEffect(() => {
    if (transaction) {
      storedId.delete();
    }
  }, [transaction, storedId]);

  return {
    transaction,
    reauthentication: mutation,
    async request(fields) {
      storedId.set(id);
      try {
        setResponse(await mutation.mutate({ body: { id, ...fields } }));
      } catch (error) {
        // The server may have committed this request or an earlier one.
        setIsOutcomeUnknown(true);
        throw error;
      } finally {
        // Not awaited: the form would validate its amount against the reduced balance before the result shows.
        void invalidateEndpoints(queryClient, LEDGER_ENDPOINTS);
      }
    },
  };
}
