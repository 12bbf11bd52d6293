export const tabs = {
  home: 'Home',
  insurance: 'Insurance',
  savings: 'Savings',
  more: 'More',
};
