/** Change it together with the terms text in the app's resources; members then accept the terms again. */
export const TERMS_VERSION = '2027-01';

/** Versions are a year and a month, so they compare as text. */
export function hasAcceptedTerms(acceptedVersion: string): boolean {
  return acceptedVersion >= TERMS_VERSION;
}
