import { hash, verify } from '@node-rs/argon2';

// NFKC makes a password with accents match whichever way a keyboard composes them.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses the library's defaults, which are OWASP's: argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Without a `passwordHash` it returns false after the same work, so that timing does not reveal an unknown email. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}
