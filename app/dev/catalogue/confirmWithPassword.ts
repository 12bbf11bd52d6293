import type { EntryContext } from './CatalogueEntry';

/** Answers the reauthentication sheet. */
export async function confirmWithPassword({ app, member }: EntryContext, password = member.password): Promise<void> {
  await app.fill('auth.password', password);
  await app.press('reauthentication.confirm');
}
