import { TERMS_VERSION, type Language } from '@tandem/core';
import type { PhoneState } from './fakePhone';

/** The storage of a phone whose member accepted the terms, signed in and signed out. Its app opens on Sign-in. */
export function buildSignedOutStorage(language: Language): PhoneState['storage'] {
  const termsAcceptance = { version: TERMS_VERSION, language, acceptedAt: new Date().toISOString() };
  return { preferences: JSON.stringify({ termsAcceptance, hasSignedIn: true }) };
}
