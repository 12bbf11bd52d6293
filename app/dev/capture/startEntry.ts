import { randomUUID } from 'node:crypto';
import { DEMO_MEMBER } from '@tandem/server/dev/demo/demoAccounts';
import type { DevApi } from '../api/createDevApi';
import type { AppDriver } from '../browser/createAppDriver';
import { signIn } from '../browser/signIn';
import type { CatalogueEntry, EntryContext } from '../catalogue/CatalogueEntry';

/** Brings a launched app to the entry's starting condition. */
export async function startEntry(entry: CatalogueEntry, app: AppDriver, api: DevApi): Promise<EntryContext> {
  const newMember = { email: `alex.${randomUUID().slice(0, 8)}@example.com`, password: DEMO_MEMBER.password };
  const context = { app, api, member: entry.start === 'demoMember' ? DEMO_MEMBER : newMember };
  if (entry.start === 'newMember') {
    await api.signUp(newMember);
  }
  await entry.arrange?.(context);
  if (entry.start === 'newMember' || entry.start === 'demoMember') {
    await signIn(app, context.member);
  }
  await app.waitUntilIdle();
  return context;
}
