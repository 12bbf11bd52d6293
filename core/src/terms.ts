/** Change it together with the terms text in the app's resources; members then accept the terms again. */
export const TERMS_VERSION = '2027-01';
