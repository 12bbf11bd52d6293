import { createHash } from 'node:crypto';

/** For content and random tokens. A secret that can be guessed takes `hashPassword`. */
export function hashSha256(content: string | Buffer): Buffer {
  return createHash('sha256').update(content).digest();
}
