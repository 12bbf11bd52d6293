export const insurance = {
  newClaim: 'New claim',
  openClaims_one: '{{count}} in progress',
  openClaims_other: '{{count}} in progress',
  noOpenClaims: 'Your history and receipts',
  ended: 'Your coverage ended on {{date}}.',
  runOut: 'You can claim earlier expenses until {{date}}.',
  runOutEnded: 'Your past claims are still here.',
  startsOn: 'Your coverage starts on {{date}}.',
};
