import {
  getSavingsGroupEndpoint,
  listBeneficiariesEndpoint,
  recordBeneficiaryConsentEndpoint,
  saveContributionLimitEndpoint,
  saveSavingsGroupEndpoint,
  saveSavingsPlanEndpoint,
} from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { listBeneficiaries, recordBeneficiaryConsent } from './beneficiaries';
import { getPlanTerms } from './getPlanTerms';
import { getSavingsGroup } from './getSavingsGroup';
import { saveContributionLimit } from './saveContributionLimit';
import { saveSavingsGroup } from './saveSavingsGroup';
import { saveSavingsPlan } from './saveSavingsPlans';

export function addSavingsBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(saveSavingsGroupEndpoint, async ({ transaction, params, body }) => {
    await saveSavingsGroup(transaction, params.groupNo, body);
    return {};
  });

  router.addBackOfficeRoute(getSavingsGroupEndpoint, ({ transaction, params }) =>
    getSavingsGroup(transaction, params.groupNo),
  );

  router.addBackOfficeRoute(saveSavingsPlanEndpoint, ({ transaction, params, body, now }) =>
    saveSavingsPlan(transaction, { ...params, ...body }, now),
  );

  router.addBackOfficeRoute(listBeneficiariesEndpoint, async ({ transaction, params, now }) => {
    const plan = await getPlanTerms(transaction, params.planId, now);
    return { beneficiaries: await listBeneficiaries(transaction, plan.id) };
  });

  router.addBackOfficeRoute(recordBeneficiaryConsentEndpoint, async ({ transaction, params }) => {
    await recordBeneficiaryConsent(transaction, params);
    return {};
  });

  router.addBackOfficeRoute(saveContributionLimitEndpoint, async ({ transaction, body }) => {
    await saveContributionLimit(transaction, body);
    return {};
  });
}
