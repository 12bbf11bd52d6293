export const welcome = {
  title: 'Your benefits and your savings, together.',
  readTerms: 'Read the full terms',
  accept: 'Accept',
  decline: 'Decline',
  declinedTitle: 'You declined the terms',
  declinedMessage:
    'Tandem can’t be used without them. Your plans aren’t affected, and you can still reach your insurer by phone.',
  reviewTerms: 'Review the terms',
};
