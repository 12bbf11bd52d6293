export const lock = {
  greeting: 'Welcome back, {{firstName}}',
  reasons: {
    launch: 'Unlock Tandem to see your plans.',
    timeout: 'Tandem locked after 5 minutes away.',
  },
  unlock: 'Unlock',
  unlockWith: {
    faceId: 'Unlock with Face ID',
    touchId: 'Unlock with Touch ID',
    face: 'Unlock with your face',
    fingerprint: 'Unlock with your fingerprint',
  },
  promptTitle: 'Unlock Tandem',
  connectionRequired: 'We can’t check your password offline anymore. Connect to the internet and try again.',
  resetMessage:
    'We’ll sign you out of this phone first, and you’ll need a connection to get back in. Drafts you haven’t sent are kept.',
  signOutAndReset: 'Sign out and reset',
};
