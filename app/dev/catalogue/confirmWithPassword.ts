import type { EntryContext } from './CatalogueEntry';

/** Answers the reauthentication sheet. */
export async function confirmWithPassword({ app, member }: EntryContext): Promise<void> {
  await app.fill('auth.password', member.password);
  await app.press('reauthentication.confirm');
}
