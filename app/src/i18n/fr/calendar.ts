import type * as en from '../en';

export const calendar: typeof en.calendar = {
  weekdayInitials: 'D L M M J V S',
  chooseYear: 'choisir une année',
  showDays: 'afficher les jours',
  previous: { day: 'Mois précédent', month: 'Année précédente', year: 'Années précédentes' },
  next: { day: 'Mois suivant', month: 'Année suivante', year: 'Années suivantes' },
};
