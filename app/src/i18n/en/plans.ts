export const plans = {
  link: 'Link a plan',
  linkThisPlan: 'Link this plan',
  skip: 'I’ll do this later',
  linked: 'Your plan is linked.',
  planType: 'Type of plan',
  whichPlan: 'Which plan?',
  whereToFindNumbers: 'Your numbers are on your welcome letter, or you can ask your employer for them.',
  insurance: {
    name: 'Insurance',
    numbers: 'Contract and certificate numbers',
    emptyTitle: 'Add your group insurance',
    emptyMessage: 'Link it to send claims, show your card and see what’s left of your coverage.',
  },
  savings: {
    name: 'Savings',
    numbers: 'Group and member numbers',
    emptyTitle: 'Add your workplace savings',
    emptyMessage: 'Link your plan to follow your balance, contribute and choose your investments.',
  },
  fields: {
    contractNo: 'Contract number',
    certificateNo: 'Certificate number',
    groupNo: 'Group number',
    memberNo: 'Member or employee number',
  },
  hints: {
    contractNo: '6 to 10 digits',
    certificateNo: '6 to 12 letters or digits',
    groupNo: 'The same for everyone in your plan',
    memberNo: 'Often on your pay stub',
  },
};
