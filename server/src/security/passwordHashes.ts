import { hash, verify } from '@node-rs/argon2';

/** The argon2id parameters of new hashes. A stored hash carries its own. */
export interface HashCost {
  /** In KiB. */
  memoryCost: number;
  /** The iteration count. */
  timeCost: number;
}

/** OWASP's recommendation. */
export const PRODUCTION_HASH_COST: HashCost = { memoryCost: 19 * 1024, timeCost: 2 };

// NFKC makes a password with accents match whichever way a keyboard composes them.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string, hashCost: HashCost): Promise<string> {
  return hash(normalizePassword(password), hashCost);
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, normalizePassword(password));
}
