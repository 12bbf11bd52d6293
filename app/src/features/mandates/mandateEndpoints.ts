import { getMandateEndpoint, type Endpoint } from '@tandem/core';
import { LEDGER_ENDPOINTS } from '../transactions/ledgerEndpoints';

/** The reads that a change to a mandate invalidates. Cancelling one fails its contributions. */
export const MANDATE_ENDPOINTS: Endpoint[] = [getMandateEndpoint, ...LEDGER_ENDPOINTS];
