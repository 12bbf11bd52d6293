import { STATUSES_BY_FILTER, type ClaimStatusFilter, type ClaimSummary } from '@tandem/core';
import { toSearchText } from '../toSearchText';

/** The query parameters of `listClaimsEndpoint`. An absent one matches every claim. */
export interface ClaimFilters {
  status?: ClaimStatusFilter;
  /** A dependant's id, or `self` for the plan's holder. */
  patient?: string;
  search?: string;
}

export function hasFilters({ status, patient, search }: ClaimFilters): boolean {
  return (status ?? patient ?? search) !== undefined;
}

/** Applies the server's filters to a claim that is on the phone. */
export function matchesFilters(claim: ClaimSummary, { status, patient, search }: ClaimFilters): boolean {
  return (
    (status === undefined || STATUSES_BY_FILTER[status].includes(claim.status)) &&
    (patient === undefined || patient === (claim.patientId ?? 'self')) &&
    (search === undefined || toSearchText(claim.providerName).includes(toSearchText(search)))
  );
}
