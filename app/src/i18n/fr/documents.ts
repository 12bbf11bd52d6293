import type * as en from '../en';

export const documents: typeof en.documents = {
  unreadable: 'Ce fichier ne s’ouvre pas',
  unreadableMessage: 'Il est peut-être endommagé ou protégé par un mot de passe.',
};
