import type { CatalogueEntry, EntryContext } from './CatalogueEntry';

async function openLinkPlan({ app }: EntryContext): Promise<void> {
  await app.press('plans.insurance.numbers');
}

export const planEntries: CatalogueEntry[] = [
  { name: 'link-plan', route: 'LinkPlan', start: 'newMember', steps: openLinkPlan },
  {
    name: 'link-plan-savings',
    route: 'LinkPlan',
    start: 'newMember',
    steps: ({ app }) => app.press('plans.savings.numbers'),
  },
  {
    name: 'link-plan-invalid',
    route: 'LinkPlan',
    start: 'newMember',
    async steps(context) {
      await openLinkPlan(context);
      await context.app.fill('plans.fields.contractNo', '123');
      await context.app.press('plans.linkThisPlan');
    },
  },
  {
    name: 'link-plan-not-found',
    route: 'LinkPlan',
    start: 'newMember',
    isFullest: true,
    async steps(context) {
      await openLinkPlan(context);
      await context.app.fill('plans.fields.contractNo', '999999');
      await context.app.fill('plans.fields.certificateNo', 'ZZ999999');
      await context.app.press('plans.linkThisPlan');
    },
  },
];
