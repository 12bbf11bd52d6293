export const withdrawals = {
  available: '{{amount}} available',
  fromAccount: 'From {{account}}',
  toBankAccount: 'To {{bankAccount}}',
  noBankAccount: 'No bank account yet',
  addBankAccount: 'Add a bank account',
  submit: 'Confirm withdrawal',
  consequences: {
    RRSP: 'RRSP withdrawals count as income this year, and you don’t get the contribution room back.',
    TFSA: 'TFSA withdrawals aren’t taxed. You get the contribution room back on January 1.',
  },
  unknownOutcome: 'We didn’t get an answer. Check your connection and confirm again: you won’t be paid twice.',
  sentTitle: '{{amount}} is on its way',
  sentMessage:
    'You withdrew {{amount}} from your {{account}} on {{date}}. It usually reaches your bank account within 5 business days.',
  blockedTitle: 'Withdrawals are on hold',
  blocks: {
    irrevocableBeneficiary:
      'You named an irrevocable beneficiary, who must consent to withdrawals. Call {{insurer}} to get the form.',
    shortfall: 'A deposit to your savings was reversed, and you still owe money for it. Call {{insurer}} to settle it.',
  },
  call: 'Call {{phone}}',
  emptyTitle: 'Nothing to withdraw yet',
  emptyMessage: 'A contribution can be withdrawn once it has settled.',
};
