export const calendar = {
  weekdayInitials: 'S M T W T F S',
  chooseYear: 'choose a year',
  showDays: 'show the days',
  previous: { day: 'Previous month', month: 'Previous year', year: 'Earlier years' },
  next: { day: 'Next month', month: 'Next year', year: 'Later years' },
};
