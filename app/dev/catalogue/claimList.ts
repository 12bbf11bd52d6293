import type { CatalogueEntry } from './CatalogueEntry';
import { fillClaimForm, openClaimList, submitClaimForm } from './claimSteps';
import { linkInsurancePlan } from './linkPlans';

export const claimListEntries: CatalogueEntry[] = [
  { name: 'claim-list', route: 'Claims', start: 'demoMember', steps: openClaimList },
  { name: 'claim-list-empty', route: 'Claims', start: 'newMember', arrange: linkInsurancePlan, steps: openClaimList },
  {
    name: 'claim-list-unreachable',
    route: 'Claims',
    start: 'demoMember',
    async steps(context) {
      await context.app.controlDevice('setServerReachable', false);
      await openClaimList(context);
    },
  },
  {
    name: 'claim-list-loading',
    route: 'Claims',
    start: 'newMember',
    arrange: linkInsurancePlan,
    async steps(context) {
      await context.app.holdRequests('GET /claims');
      await openClaimList(context);
    },
  },
  {
    name: 'claim-list-no-match',
    route: 'Claims',
    start: 'demoMember',
    async steps(context) {
      await openClaimList(context);
      await context.app.fill('claims.search', 'Zéphyr');
      await context.app.waitForText('claims.noMatch');
    },
  },
  {
    name: 'claim-list-offline-draft',
    route: 'Claims',
    start: 'demoMember',
    isFullest: true,
    async steps(context) {
      await context.app.controlDevice('setOnline', false);
      await fillClaimForm(context);
      await submitClaimForm(context);
      await context.app.press('common.back');
      await openClaimList(context);
    },
  },
];
