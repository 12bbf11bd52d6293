import { linkPlanEndpoint, type PlanNumbers } from '@tandem/core';
import {
  createInsurancePlan,
  createSavingsPlan,
  type InsuranceOverrides,
  type SavingsOverrides,
} from '../api/createPlans';
import type { EntryContext } from './CatalogueEntry';

async function linkPlan({ api, member }: EntryContext, numbers: PlanNumbers): Promise<string> {
  const callAsMember = await api.signIn(member);
  const { planId } = await callAsMember(linkPlanEndpoint, { body: numbers });
  return planId;
}

/** Gives a `newMember` an insurance plan and returns its id. */
export async function linkInsurancePlan(context: EntryContext, overrides?: InsuranceOverrides): Promise<string> {
  return linkPlan(context, await createInsurancePlan(context.api, overrides));
}

/** Gives a `newMember` a savings plan and returns its id. */
export async function linkSavingsPlan(context: EntryContext, overrides?: SavingsOverrides): Promise<string> {
  return linkPlan(context, await createSavingsPlan(context.api, overrides));
}
