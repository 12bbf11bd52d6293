export const sessions = {
  title: 'Signed-in phones',
  thisPhone: 'This phone',
  unknownDevice: 'Unknown device',
  lastUsed: 'Last used {{date}}',
  advice: 'Don’t recognize a phone? Sign it out, then change your password.',
  revoke: 'Sign out',
  revokeTitle: 'Sign out that phone?',
  revokeMessage:
    '{{name}}, signed in since {{date}}, loses access right away. Your password is needed to sign in on it again.',
  confirmRevoke: 'Sign it out',
  revoked: 'That phone is signed out.',
};
