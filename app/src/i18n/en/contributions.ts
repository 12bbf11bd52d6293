export const contributions = {
  amount: 'Amount',
  minimum: 'Minimum {{amount}}',
  quickAmounts: 'Quick amounts',
  toAccount: 'To {{account}}',
  fromBankAccount: 'From {{bankAccount}}',
  yearContributions: '{{amount}} contributed this year',
  submit: 'Contribute {{amount}}',
  limitWarning:
    'This puts you {{excess}} over the {{year}} {{type}} limit of {{limit}}. Check your unused room with the CRA first: going over is taxed.',
  rrspDeadline: 'Contribute by {{deadline}} to deduct it from your {{taxYear}} income.',
  sentTitle: '{{amount}} is on its way',
  waitingTitle: 'Your contribution is saved',
  waitingMessage: 'We’ll send your {{amount}} as soon as we can reach Tandem. There’s nothing more to do.',
  failedTitle: 'Your contribution didn’t go through',
  unavailableTitle: 'Contributions aren’t available',
  unavailableMessage: 'This plan doesn’t accept contributions from your bank account right now.',
};
