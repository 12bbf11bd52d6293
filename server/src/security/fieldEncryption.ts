import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import * as v from 'valibot';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH_BYTES = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

interface EncryptionKey {
  id: string;
  secret: Buffer;
}

/** The first key encrypts. Every key decrypts, so a new one goes first and the old ones stay listed. */
export type EncryptionKeys = EncryptionKey[];

function parseEncryptionKey(text: string): EncryptionKey {
  const separatorIndex = text.indexOf(':');
  return { id: text.slice(0, separatorIndex), secret: Buffer.from(text.slice(separatorIndex + 1), 'base64') };
}

/** Parses `id:secret,id:secret`, where each secret is 32 bytes in base64. */
export const encryptionKeysSchema: v.GenericSchema<string, EncryptionKeys> = v.pipe(
  v.string(),
  v.transform((text) => text.split(',')),
  v.array(v.pipe(v.string(), v.trim(), v.regex(/^[\w-]+:[A-Za-z\d+/]{43}=$/), v.transform(parseEncryptionKey))),
  v.check((keys) => new Set(keys.map(({ id }) => id)).size === keys.length),
);

/** Returns `keyId:iv:authTag:ciphertext`, the last three in base64. */
export function encryptField([key]: EncryptionKeys, plaintext: string): string {
  if (!key) {
    throw new Error('encryptionKeys is empty');
  }
  const iv = randomBytes(IV_LENGTH_BYTES);
  const cipher = createCipheriv(ALGORITHM, key.secret, iv, CIPHER_OPTIONS);
  const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
  return [key.id, ...[iv, cipher.getAuthTag(), ciphertext].map((part) => part.toString('base64'))].join(':');
}

/** Throws when the key that `encryptedValue` names is not listed, or when the value was altered. */
export function decryptField(keys: EncryptionKeys, encryptedValue: string): string {
  const [keyId = '', iv = '', authTag = '', ciphertext = ''] = encryptedValue.split(':');
  const key = keys.find(({ id }) => id === keyId);
  if (!key) {
    throw new Error(`encryptionKeys has no key with id "${keyId}"`);
  }
  const decipher = createDecipheriv(ALGORITHM, key.secret, Buffer.from(iv, 'base64'), CIPHER_OPTIONS);
  decipher.setAuthTag(Buffer.from(authTag, 'base64'));
  return Buffer.concat([decipher.update(ciphertext, 'base64'), decipher.final()]).toString('utf8');
}
