import { dictionary } from '@zxcvbn-ts/language-common';
import { createFieldError } from '../../http/ApiError';
import { hashPassword, type HashCost } from '../../security/passwordHashes';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

function isCommonPassword(password: string): boolean {
  const lowerCasePassword = password.toLowerCase();
  // Few entries reach the minimum length, so people pad one, repeat a short sequence or count.
  const unpaddedPassword = lowerCasePassword.replace(/\P{L}+$/u, '');
  const isRepetition = /^(.{1,8})\1+$/.test(lowerCasePassword);
  const isDigitSequence = '0123456789'.repeat(4).includes(password);
  return (
    isRepetition || isDigitSequence || COMMON_PASSWORDS.has(lowerCasePassword) || COMMON_PASSWORDS.has(unpaddedPassword)
  );
}

/** Hashes a password that a member chose. A common one is refused with an error on the field `fieldPath`. */
export async function hashNewPassword(password: string, fieldPath: string, hashCost: HashCost): Promise<string> {
  if (isCommonPassword(password)) {
    throw createFieldError(fieldPath, 'password_too_common', `${fieldPath} is a common password`);
  }
  return hashPassword(password, hashCost);
}
