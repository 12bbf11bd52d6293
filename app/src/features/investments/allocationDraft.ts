import {
  getInvestorProfile,
  proposeAllocation,
  type Allocation,
  type Fund,
  type InvestorProfile,
  type RiskAnswers,
} from '@tandem/core';

/** The shortest horizon, in years, that each answer stands for. */
const HORIZON_YEARS = { under3: 0, from3: 3, from5: 5, from10: 10, from15: 15 };

export type Answers = RiskAnswers & { horizon: keyof typeof HORIZON_YEARS };

/** What the allocation editor holds. `guided` is "Choose for me". */
export interface AllocationDraft {
  mode: 'guided' | 'custom';
  answers: Partial<Answers>;
  customAllocation: Allocation;
}

export function createAllocationDraft(mode: AllocationDraft['mode'], allocation: Allocation): AllocationDraft {
  return { mode, answers: {}, customAllocation: allocation };
}

/** Returns `undefined` until every question has an answer. */
export function findProfile(answers: Partial<Answers>): InvestorProfile | undefined {
  const { horizon, lossReaction, priority, experience } = answers;
  return horizon && lossReaction && priority && experience
    ? getInvestorProfile(HORIZON_YEARS[horizon], { lossReaction, priority, experience })
    : undefined;
}

export function getAllocatedPct(allocation: Allocation, fund: Fund): number {
  return allocation.find(({ fundId }) => fundId === fund.id)?.pct ?? 0;
}

/** Returns the allocation that `draft` shows among `funds`, whatever its total. It is empty before a proposal. */
export function getDraftAllocation(draft: AllocationDraft, funds: Fund[]): Allocation {
  if (draft.mode === 'custom') {
    return draft.customAllocation.filter(({ fundId }) => funds.some(({ id }) => id === fundId));
  }
  const profile = findProfile(draft.answers);
  return profile ? proposeAllocation(funds, profile) : [];
}
