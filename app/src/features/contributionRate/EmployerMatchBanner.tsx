import type { SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Pressable } from '../../ui';
import { useContributionRate } from './queries';
import { UnclaimedMatchBanner } from './UnclaimedMatchBanner';

/** Leads to the rate that earns the whole match. Absent once the member has it. */
export function EmployerMatchBanner({ plan }: { plan: SavingsPlan }): ReactElement | null {
  const navigation = useStackNavigation();
  const { ratePct } = useContributionRate(plan);
  const { matchFormula } = plan;
  if (!matchFormula || ratePct >= matchFormula.maxRatePct) {
    return null;
  }

  return (
    <Pressable
      onPress={() => navigation.navigate('ContributionRate', { planId: plan.id, ratePct: matchFormula.maxRatePct })}
    >
      <UnclaimedMatchBanner terms={plan} matchFormula={matchFormula} ratePct={ratePct} />
    </Pressable>
  );
}
