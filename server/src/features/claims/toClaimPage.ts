/** `claims` holds up to `pageSize + 1` entries; the extra one shows that another page follows. */
export function toClaimPage<Item extends { id: string }>(
  claims: Item[],
  pageSize: number,
): { claims: Item[]; nextCursor: string | null } {
  const page = claims.slice(0, pageSize);
  return { claims: page, nextCursor: claims.length > pageSize ? (page.at(-1)?.id ?? null) : null };
}
