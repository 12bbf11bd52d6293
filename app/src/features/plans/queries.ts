import {
  getHomeEndpoint,
  getPlanToday,
  type Home,
  type InsurancePlan,
  type IsoDate,
  type SavingsPlan,
} from '@tandem/core';
import { createApiError } from '../../api/ApiError';
import { useNow } from '../../device/useNow';
import type { QueryState } from '../../query/QueryState';
import { useApiQuery } from '../../query/useApiQuery';

export function useHomeQuery(): QueryState<Home> {
  return useApiQuery(getHomeEndpoint, {});
}

function selectPlan<Plan extends { id: string }>(
  { dataUpdatedAt, error, isFetching, refetch }: QueryState<Home>,
  plans: Plan[] | undefined,
  planId: string,
): QueryState<Plan> {
  const plan = plans?.find(({ id }) => id === planId);
  if (plans && !plan) {
    error = createApiError('not_found', `planId ${planId} is not linked`);
  }
  return { data: plan, dataUpdatedAt, error, isFetching, refetch };
}

export function useInsurancePlanQuery(planId: string): QueryState<InsurancePlan> {
  const homeQuery = useHomeQuery();
  return selectPlan(homeQuery, homeQuery.data?.insurancePlans, planId);
}

export function useSavingsPlanQuery(planId: string): QueryState<SavingsPlan> {
  const homeQuery = useHomeQuery();
  return selectPlan(homeQuery, homeQuery.data?.savingsPlans, planId);
}

export function usePlanQuery(planId: string): QueryState<InsurancePlan | SavingsPlan> {
  const homeQuery = useHomeQuery();
  const home = homeQuery.data;
  return selectPlan(homeQuery, home && [...home.insurancePlans, ...home.savingsPlans], planId);
}

/** Returns the date in the plan's province, which is the date that the server applies. */
export function usePlanToday(plan: InsurancePlan | SavingsPlan): IsoDate {
  return getPlanToday(plan, useNow());
}
