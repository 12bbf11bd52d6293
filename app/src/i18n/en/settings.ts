export const settings = {
  language: 'Language',
  security: 'Sign-in and security',
  help: 'Help and privacy',
  callInsurer: 'Call {{name}}',
  terms: 'Terms and privacy',
  version: 'Tandem {{version}}',
  signOutTitle: 'Sign out of this phone?',
  signOutMessage: 'Your card and everything else saved here will be removed until you sign in again.',
  unsentDrafts_one: 'You have {{count}} draft that hasn’t been sent. It will be deleted.',
  unsentDrafts_other: 'You have {{count}} drafts that haven’t been sent. They will be deleted.',
};
