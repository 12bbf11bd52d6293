export const reauthentication = {
  title: 'Confirm it’s you',
  message: 'Enter your Tandem password to continue.',
  confirm: 'Confirm',
  confirmWith: {
    faceId: 'Confirm with Face ID',
    touchId: 'Confirm with Touch ID',
    face: 'Confirm with your face',
    fingerprint: 'Confirm with your fingerprint',
  },
  usePassword: 'Use my password',
  offline: 'You’re offline. You need a connection to confirm this.',
  unreachable: 'We can’t reach Tandem right now, so this may not go through.',
  tooManyFailures: 'We couldn’t recognize you. Use your password this time.',
  enrolmentChanged:
    'The faces or fingerprints saved on this phone changed, so we turned off biometric sign-in. You can turn it back on in More.',
};
