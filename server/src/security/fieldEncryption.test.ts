import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { decryptField, encryptField, encryptionKeysSchema } from './fieldEncryption';

const OLD_KEY = { id: 'old', secret: Buffer.alloc(32, 1) };
const NEW_KEY = { id: 'new', secret: Buffer.alloc(32, 2) };
const SECRET_TEXT = OLD_KEY.secret.toString('base64');

describe('encryptField', () => {
  it('names the first key in the value', () => {
    expect(encryptField([NEW_KEY, OLD_KEY], '0004821')).toMatch(/^new:/);
  });

  it('returns a different value each time', () => {
    expect(encryptField([OLD_KEY], '0004821')).not.toBe(encryptField([OLD_KEY], '0004821'));
  });
});

describe('decryptField', () => {
  it('decrypts a value of an older key that is still listed', () => {
    const encryptedValue = encryptField([OLD_KEY], '0004821');

    expect(decryptField([NEW_KEY, OLD_KEY], encryptedValue)).toBe('0004821');
  });

  it('names the key that is not listed', () => {
    const encryptedValue = encryptField([OLD_KEY], '0004821');

    expect(() => decryptField([NEW_KEY], encryptedValue)).toThrow('encryptionKeys has no key with id "old"');
  });

  it('throws when the ciphertext was altered', () => {
    const alteredValue = encryptField([OLD_KEY], '0004821').replace(/[^:]+$/, 'AAAAAAAAAA==');

    expect(() => decryptField([OLD_KEY], alteredValue)).toThrow('unable to authenticate data');
  });
});

describe('encryptionKeysSchema', () => {
  it('parses several keys in order', () => {
    const text = `new:${NEW_KEY.secret.toString('base64')}, old:${SECRET_TEXT}`;

    expect(v.parse(encryptionKeysSchema, text)).toEqual([NEW_KEY, OLD_KEY]);
  });

  it.each([
    ['no key', ''],
    ['a key without an id', SECRET_TEXT],
    ['a 16-byte secret', `old:${Buffer.alloc(16).toString('base64')}`],
    ['a repeated id', `old:${SECRET_TEXT},old:${SECRET_TEXT}`],
  ])('refuses %s', (_description, text) => {
    expect(v.safeParse(encryptionKeysSchema, text).success).toBe(false);
  });
});
