import type { BenefitCode, ClaimSummary, InsurancePlan } from '@tandem/core';
import { useTranslation } from 'react-i18next';
import { getServiceName } from '../claimLabels';
import { toSearchText } from '../toSearchText';

const MAX_SUGGESTION_COUNT = 5;

export interface ProviderSuggestion {
  id: string;
  name: string;
  description: string;
  benefitCode: BenefitCode | null;
}

interface SuggestionSection {
  source: 'recent' | 'directory';
  suggestions: ProviderSuggestion[];
}

/** Returns each matching provider's latest claim. A remainder claim is skipped, because it has no benefit. */
function listLatestClaims(claims: ClaimSummary[], search: string): ClaimSummary[] {
  const searchText = toSearchText(search);
  const claimsByProvider = new Map<string, ClaimSummary>();
  for (const claim of claims.filter(({ originalClaimId }) => originalClaimId === null)) {
    const providerText = toSearchText(claim.providerName);
    if (providerText.includes(searchText) && !claimsByProvider.has(providerText)) {
      claimsByProvider.set(providerText, claim);
    }
  }
  return [...claimsByProvider.values()].slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the non-empty sections of providers whose name contains `search`. */
export function useProviderSuggestions(plan: InsurancePlan, search: string): SuggestionSection[] {
  const { t } = useTranslation();
  const recent = listLatestClaims(plan.claims, search).map((claim) => ({
    id: claim.id,
    name: claim.providerName,
    description: getServiceName(t, claim),
    benefitCode: claim.benefitCode,
  }));
  const sections: SuggestionSection[] = [{ source: 'recent', suggestions: recent }];
  return sections.filter(({ suggestions }) => suggestions.length > 0);
}
