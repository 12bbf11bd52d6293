import {
  getAccountPerformanceEndpoint,
  getHomeEndpoint,
  getTransactionEndpoint,
  listTransactionsEndpoint,
  type Endpoint,
} from '@tandem/core';

/** The reads that a change to a transaction invalidates. */
export const LEDGER_ENDPOINTS: Endpoint[] = [
  getHomeEndpoint,
  getAccountPerformanceEndpoint,
  getTransactionEndpoint,
  listTransactionsEndpoint,
];
