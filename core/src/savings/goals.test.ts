import { describe, expect, it } from 'vitest';
import { calculateGoalProgress, isGoalDateAllowed } from './goals';

describe('calculateGoalProgress', () => {
  it('fills goals in order of target date', () => {
    const goals = [
      { id: 'retirement', name: 'Retirement', targetCents: 1_000_000, targetDate: '2052-06-01' },
      { id: 'cottage', name: 'Cottage', targetCents: 400_000, targetDate: '2035-01-01' },
      { id: 'trip', name: 'Trip', targetCents: 200_000, targetDate: '2028-01-01' },
    ];

    expect(calculateGoalProgress(goals, 300_000)).toMatchObject([
      { id: 'trip', savedCents: 200_000, progressRatio: 1 },
      { id: 'cottage', savedCents: 100_000, progressRatio: 0.25 },
      { id: 'retirement', savedCents: 0, progressRatio: 0 },
    ]);
  });
});

describe('isGoalDateAllowed', () => {
  it('refuses today', () => {
    expect(isGoalDateAllowed('2027-01-10', '2027-01-10')).toBe(false);
  });

  it('lets a goal keep its past date', () => {
    expect(isGoalDateAllowed('2026-06-01', '2027-01-10', '2026-06-01')).toBe(true);
  });
});
