import { dictionary } from '@zxcvbn-ts/language-common';
import { createFieldError } from '../../http/ApiError';
import { hashPassword } from '../../security/passwordHashes';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

function isCommonPassword(password: string): boolean {
  const lowerCasePassword = password.toLowerCase();
  // Few entries reach the minimum length, so people pad one with digits or repeat a short sequence.
  const unpaddedPassword = lowerCasePassword.replace(/\P{L}+$/u, '');
  const isRepetition = /^(.{1,8})\1+$/.test(lowerCasePassword);
  return isRepetition || COMMON_PASSWORDS.has(lowerCasePassword) || COMMON_PASSWORDS.has(unpaddedPassword);
}

/** Hashes a password that a member chose. A common one is refused with an error on the field `fieldPath`. */
export async function hashNewPassword(password: string, fieldPath: string): Promise<string> {
  if (isCommonPassword(password)) {
    throw createFieldError(fieldPath, 'password_too_common', `${fieldPath} is a common password`);
  }
  return hashPassword(password);
}
