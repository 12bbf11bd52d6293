export const controls = {
  choose: 'Choose',
  clearSearch: 'Clear search',
  dismissSheet: 'Dismiss',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  increase: 'Increase {{label}}',
  decrease: 'Decrease {{label}}',
  percentSuffix: '%',
  amountPlaceholder: '0.00',
  numberPadReturn: 'OK',
  stepStates: {
    done: 'done',
    current: 'in progress',
    upcoming: 'to come',
    failed: 'unsuccessful',
    cancelled: 'cancelled',
  },
};
