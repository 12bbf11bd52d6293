export const card = {
  title: 'Payment card',
  show: 'Show card',
  planMember: 'Plan member',
  contract: 'Contract',
  certificate: 'Certificate',
  drugCarrier: 'Drug carrier',
  dentalCarrier: 'Dental carrier',
  dependants: 'Dependants',
  relations: {
    spouse: 'Spouse',
    child: 'Child',
    other: 'Other',
  },
  offline: 'Offline. Card as of {{date}}.',
  refreshFailed: 'We couldn’t refresh. Card as of {{date}}.',
  coverageEnded: 'This coverage ended on {{date}}.',
  coverageStarts: 'This coverage starts on {{date}}.',
};
