import { createInsurancePlan } from '../api/createPlans';
import { fillCredentials } from '../browser/signIn';
import type { CatalogueEntry } from './CatalogueEntry';
import { fillClaimForm, submitClaimForm } from './claimSteps';
import { enrolFaceId, openMoreRow } from './settingsSteps';

export const settingsEntries: CatalogueEntry[] = [
  {
    name: 'more',
    route: 'More',
    start: 'demoMember',
    isFullest: true,
    arrange: enrolFaceId,
    async steps({ app }) {
      await app.press('biometrics.notNow');
      await app.press('tabs.more');
    },
  },
  { name: 'more-without-plans', route: 'More', start: 'newMember', steps: ({ app }) => app.press('tabs.more') },
  {
    name: 'more-language',
    route: 'More',
    start: 'demoMember',
    steps: (context) => openMoreRow(context, 'settings.language'),
  },
  {
    name: 'more-sign-out-with-draft',
    route: 'More',
    start: 'demoMember',
    isFullest: true,
    async steps(context) {
      await fillClaimForm(context);
      await context.app.controlDevice('setOnline', false);
      await submitClaimForm(context);
      await context.app.press('common.back');
      await openMoreRow(context, 'auth.signOut');
    },
  },
  {
    name: 'more-terms',
    route: 'Terms',
    start: 'demoMember',
    steps: (context) => openMoreRow(context, 'settings.terms'),
  },
  {
    name: 'more-terms-update',
    route: 'Terms',
    start: 'signedOut',
    isFullest: true,
    arrange: ({ api, member }) => api.signUp(member, '2026-01'),
    async steps({ app, member }) {
      await fillCredentials(app, member);
      await app.press('auth.signIn');
      await app.waitForText('terms.updateTitle');
    },
  },
  {
    name: 'more-linked-plans',
    route: 'LinkedPlans',
    start: 'demoMember',
    isFullest: true,
    steps: (context) => openMoreRow(context, 'plans.linkedPlans'),
  },
  {
    name: 'more-linked-plans-empty',
    route: 'LinkedPlans',
    start: 'newMember',
    steps: (context) => openMoreRow(context, 'plans.linkedPlans'),
  },
  {
    name: 'more-unlink',
    route: 'LinkedPlans',
    start: 'demoMember',
    async steps(context) {
      await openMoreRow(context, 'plans.linkedPlans');
      await context.app.press('plans.unlink');
    },
  },
  {
    name: 'more-link-code',
    route: 'VerifyLink',
    start: 'newMember',
    async steps({ app, api, member }) {
      const numbers = await createInsurancePlan(api, { plan: { holderEmail: `work.${member.email}` } });
      await app.press('plans.insurance.numbers');
      await app.fill('plans.fields.contractNo', numbers.contractNo);
      await app.fill('plans.fields.certificateNo', numbers.certificateNo);
      await app.press('plans.linkThisPlan');
    },
  },
];
