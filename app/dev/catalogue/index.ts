export { authEntries } from './auth';
export { cardEntries } from './card';
export { homeEntries } from './home';
export { insuranceEntries } from './insurance';
export { planEntries } from './plans';
export { savingsEntries } from './savings';
export { settingsEntries } from './settings';
export { coverageEntries } from './coverage';
