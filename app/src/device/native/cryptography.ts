import { pbkdf2, randomBytes, randomUUID } from 'react-native-quick-crypto';

// OWASP's recommendation for PBKDF2-HMAC-SHA256.
const ITERATION_COUNT = 600_000;
const KEY_LENGTH_BYTES = 32;

export function createUuid(): string {
  return randomUUID();
}

/** Returns 32 characters, the longest key that MMKV accepts. */
export function createStorageKey(): string {
  return randomBytes(24).toString('base64');
}

export function derivePasswordKey(password: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) => {
    pbkdf2(password, salt, ITERATION_COUNT, KEY_LENGTH_BYTES, 'sha256', (error, key) => {
      if (key) {
        resolve(key.toString('hex'));
      } else {
        reject(error ?? new Error('pbkdf2 returned no key'));
      }
    });
  });
}
