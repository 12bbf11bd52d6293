export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  continue: 'Continue',
  done: 'Done',
  save: 'Save',
  edit: 'Edit',
  discard: 'Discard',
  retry: 'Retry',
  seeAll: 'See all',
  today: 'Today',
  openSettings: 'Open Settings',
};
