export const plans = {
  link: 'Link a plan',
  linkThisPlan: 'Link this plan',
  skip: 'I’ll do this later',
  linked: 'Your plan is linked.',
  codeMessage:
    'This plan has another email on file. To protect it, we sent a 6-digit code to {{email}}. If you can’t open that inbox, call your insurer.',
  linkedPlans: 'Linked plans',
  planCount_one: '{{count}} plan',
  planCount_other: '{{count}} plans',
  noneLinked: 'No plans linked yet',
  unlink: 'Unlink',
  unlinkTitle: 'Unlink this plan?',
  unlinkThisPlan: 'Unlink this plan',
  unlinked: 'The plan is unlinked.',
  unlinkedDrafts_one:
    'A claim or contribution on this phone is for a plan that’s no longer linked. Link the plan again and we’ll send it.',
  unlinkedDrafts_other:
    '{{count}} claims or contributions on this phone are for a plan that’s no longer linked. Link the plan again and we’ll send them.',
  discardDraftsTitle_one: 'Discard this draft?',
  discardDraftsTitle_other: 'Discard these {{count}} drafts?',
  discardDraftsMessage: 'This only clears your phone. Anything your insurer already received will still be processed.',
  planType: 'Type of plan',
  whichPlan: 'Which plan?',
  whereToFindNumbers: 'Your numbers are on your welcome letter, or you can ask your employer for them.',
  insurance: {
    name: 'Insurance',
    numbers: 'Contract and certificate numbers',
    emptyTitle: 'Add your group insurance',
    emptyMessage: 'Link it to send claims, show your card and see what’s left of your coverage.',
    unlinkMessage:
      'Your {{groupName}} card and claims will leave the app, and claims you haven’t sent can’t go out. You stay covered, and you can link the plan again.',
  },
  savings: {
    name: 'Savings',
    numbers: 'Group and member numbers',
    emptyTitle: 'Add your workplace savings',
    emptyMessage: 'Link your plan to follow your balance, contribute and choose your investments.',
    unlinkMessage:
      'Your {{groupName}} savings will leave the app. Your money stays invested, payroll contributions continue, and you can link the plan again.',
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
