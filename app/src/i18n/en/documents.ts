export const documents = {
  unreadable: 'This file won’t open',
  unreadableMessage: 'It may be damaged or need a password.',
};
