export const biometrics = {
  title: 'Biometric sign-in',
  names: {
    faceId: 'Face ID',
    touchId: 'Touch ID',
    face: 'Face recognition',
    fingerprint: 'Fingerprint',
  },
  purpose: 'To unlock and to confirm',
  notEnrolled: 'First add a face or fingerprint in your phone’s settings.',
  offerTitle: 'Skip the password next time?',
  offerMessage: 'Unlock Tandem and confirm requests in a second. You can change this in More.',
  warning: 'Works for everyone whose face or fingerprint is saved on this phone.',
  turnOn: 'Turn on',
  notNow: 'Not now',
  enabled: 'Biometric sign-in is on.',
};
