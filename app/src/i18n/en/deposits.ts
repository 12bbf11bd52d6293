export const deposits = {
  title: 'Direct deposit',
  notSetUp: 'Add your bank account',
  waitingForAccount: '{{amount}} is waiting for your bank account',
  emptyTitle: 'Get paid straight to your bank account',
  waitingTitle: '{{amount}} is waiting for you',
  waitingMessage: 'Add your bank account and we’ll send it in our next deposit.',
  add: 'Add a bank account',
  change: 'Change bank account',
  insurance: {
    emptyMessage: 'Tell us where to deposit the money when we pay a claim.',
    purpose: 'Receives your claim payments',
  },
  savings: {
    emptyMessage: 'Tell us where to deposit the money when you make a withdrawal.',
    purpose: 'Receives your withdrawals',
  },
  endingIn: 'Account ending in {{digits}}',
  unknownInstitutionName: 'Institution {{institution}}',
  pending: '{{amount}} will go out in our next deposit.',
  updatedOn: 'Last changed {{date}}',
  protectedTitle: 'Only you can change it',
  protectedMessage: 'We ask you to confirm who you are, and we email you after each change.',

  editTitle: 'Bank account',
  save: 'Save account',
  saved: 'Bank account saved. We sent you an email.',
  fields: {
    transit: 'Transit number',
    institution: 'Institution number',
    accountNumber: 'Account number',
  },
  hints: {
    transit: '5 digits',
    institution: '3 digits',
    accountNumber: '7 to 12 digits, with any zeros at the start',
  },
  cheque: {
    description:
      'The bottom of a cheque shows, from left to right, the cheque number, the transit number, the institution number and the account number.',
    transit: 'Transit',
    institution: 'Institution',
    accountNumber: 'Account',
  },
  whereToFind: 'No cheques? Look for “void cheque” in your bank’s app.',
  unknownInstitution: 'We don’t recognize institution {{institution}}. Check the number before you continue.',
};
