import {
  BENEFIT_BY_SPECIALTY,
  MIN_PROVIDER_NAME_LENGTH,
  suggestProvidersEndpoint,
  type BenefitCode,
  type ClaimSummary,
  type InsurancePlan,
} from '@tandem/core';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../query/useApiQuery';
import { useSearchTerm } from '../../../query/useSearchTerm';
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
  source: 'recent' | 'directory' | 'sampleDirectory';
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

/** Returns the non-empty sections of providers whose name matches `search`. Offline, only recent ones match. */
export function useProviderSuggestions(plan: InsurancePlan, search: string): SuggestionSection[] {
  const { t } = useTranslation();
  const name = useSearchTerm(search) ?? '';
  const directory = useApiQuery(
    suggestProvidersEndpoint,
    { query: { planId: plan.id, name } },
    {
      isPersisted: false,
      isEnabled: plan.features.includes('providerSearch') && name.length >= MIN_PROVIDER_NAME_LENGTH,
    },
  ).data;
  const recent = listLatestClaims(plan.claims, search).map((claim) => ({
    id: claim.id,
    name: claim.providerName,
    description: getServiceName(t, claim),
    benefitCode: claim.benefitCode,
  }));
  const listed = (directory?.providers ?? [])
    .filter((provider) => !recent.some((suggestion) => suggestion.name === provider.name))
    .map((provider) => ({
      id: provider.id,
      name: provider.name,
      description: provider.address,
      benefitCode: BENEFIT_BY_SPECIALTY[provider.specialty],
    }));
  const sections: SuggestionSection[] = [
    { source: 'recent', suggestions: recent },
    { source: directory?.isSampleData ? 'sampleDirectory' : 'directory', suggestions: listed },
  ];
  return sections.filter(({ suggestions }) => suggestions.length > 0);
}
