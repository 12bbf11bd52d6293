export const actionItems = {
  title: 'Worth a look',
  showAll: 'Show all {{count}}',
  dismiss: 'Dismiss: {{title}}',
  documentsRequested: {
    title: 'Send a document',
    subtitle: '{{amount}} claim · {{providerName}}',
  },
  waitingDraft: {
    title: 'Your {{amount}} claim is saved',
    subtitle: 'We’ll send it once we can connect',
  },
  refusedDraft: {
    title: 'Your {{amount}} claim wasn’t sent',
    subtitle: '{{providerName}}',
  },
  unfinishedClaim: {
    title: 'Finish your {{amount}} claim',
    subtitle: 'Pick up where you left off',
    title_noAmount: 'Finish your claim',
  },
  depositAccountMissing: {
    title: '{{amount}} is waiting for you',
    subtitle: 'Add your bank account',
  },
  hsaRemainder: {
    title: 'Get {{amount}} from your HSA',
    subtitle: '{{providerName}} · By {{date}}',
  },
  hsaExpiring: {
    title: '{{amount}} in your HSA expires',
    subtitle: 'Use it by {{date}}',
  },
  hsaRunOutEnding: {
    title: '{{amount}} of past HSA credit',
    subtitle: 'Claim older receipts by {{date}}',
  },
  benefitExpiring: {
    title: '{{benefit}}: {{amount}} left',
    subtitle: 'For {{patient}}, until {{date}}',
  },
  unclaimedMatch: {
    title: 'Get {{amount}} more a year',
    subtitle: 'Your employer matches up to {{rate}}',
    title_noAmount: 'Get your full employer match',
  },
  unfinishedEnrolment: {
    title: 'Finish enrolling',
    subtitle: 'Your employer adds up to {{amount}} a year',
    subtitle_noAmount: 'Start saving from your pay',
  },
  rrspDeadline: {
    title: 'Top up your RRSP by {{date}}',
    subtitle: 'You may have {{amount}} of room for {{taxYear}}',
    subtitle_noAmount: 'It can count for {{taxYear}}',
  },
};
