import type { Allocation } from './allocation';
import type { Fund } from './fund';

/** From the lowest risk to the highest. */
export const INVESTOR_PROFILES = ['secure', 'cautious', 'balanced', 'growth', 'aggressive'] as const;

/** The answers to each risk question, from the lowest risk to the highest. */
export const RISK_ANSWERS = {
  /** What the member would do after a 20% fall. */
  lossReaction: ['sell', 'wait', 'buy'],
  priority: ['protect', 'balance', 'grow'],
  experience: ['none', 'some', 'extensive'],
} as const;

export type InvestorProfile = (typeof INVESTOR_PROFILES)[number];
type RiskQuestion = keyof typeof RISK_ANSWERS;
export type RiskAnswers = { [Question in RiskQuestion]: (typeof RISK_ANSWERS)[Question][number] };

type RatedFund = Pick<Fund, 'id' | 'risk' | 'feePct'>;

/** A profile needs both its score and its time horizon: money needed soon stays safe whatever the answers. */
const PROFILE_THRESHOLDS: { profile: InvestorProfile; minScore: number; minHorizonYears: number }[] = [
  { profile: 'aggressive', minScore: 6, minHorizonYears: 15 },
  { profile: 'growth', minScore: 4, minHorizonYears: 10 },
  { profile: 'balanced', minScore: 2, minHorizonYears: 5 },
  { profile: 'cautious', minScore: 1, minHorizonYears: 3 },
];

/** The percent that each profile holds at fund risk 1, 2, 3, 4 and 5. */
const PCT_BY_RISK: Record<InvestorProfile, number[]> = {
  secure: [70, 30, 0, 0, 0],
  cautious: [15, 55, 30, 0, 0],
  balanced: [0, 25, 50, 25, 0],
  growth: [0, 10, 35, 45, 10],
  aggressive: [0, 0, 15, 55, 30],
};

export function getInvestorProfile(horizonYears: number, answers: RiskAnswers): InvestorProfile {
  const score =
    RISK_ANSWERS.lossReaction.indexOf(answers.lossReaction) +
    RISK_ANSWERS.priority.indexOf(answers.priority) +
    RISK_ANSWERS.experience.indexOf(answers.experience);
  const threshold = PROFILE_THRESHOLDS.find(
    ({ minScore, minHorizonYears }) => score >= minScore && horizonYears >= minHorizonYears,
  );
  return threshold?.profile ?? 'secure';
}

/** Ties go to the safer fund, then to the cheaper one. */
function findNearestFund(funds: RatedFund[], risk: number): RatedFund | undefined {
  return [...funds].sort(
    (first, second) =>
      Math.abs(first.risk - risk) - Math.abs(second.risk - risk) ||
      first.risk - second.risk ||
      first.feePct - second.feePct,
  )[0];
}

/** "Choose for me": gives each risk level of `profile` to the nearest of `funds`. */
export function proposeAllocation(funds: RatedFund[], profile: InvestorProfile): Allocation {
  return funds
    .map((fund) => ({
      fundId: fund.id,
      pct: PCT_BY_RISK[profile]
        .filter((_pct, index) => findNearestFund(funds, index + 1) === fund)
        .reduce((totalPct, pct) => totalPct + pct, 0),
    }))
    .filter(({ pct }) => pct > 0);
}
