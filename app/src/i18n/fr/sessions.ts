import type * as en from '../en';

export const sessions: typeof en.sessions = {
  title: 'Sessions ouvertes',
  thisPhone: 'Ce téléphone',
  unknownDevice: 'Appareil inconnu',
  lastUsed: 'Dernier accès\u00a0: {{date}}',
  advice: 'Vous ne reconnaissez pas un téléphone? Fermez sa session, puis changez votre mot de passe.',
  revoke: 'Fermer',
  revokeTitle: 'Fermer cette session?',
  revokeMessage:
    '{{name}}, dont la session a été ouverte le {{date}}, perd l’accès dès maintenant. Il faudra votre mot de passe pour la rouvrir.',
  confirmRevoke: 'Fermer cette session',
  revoked: 'La session est fermée.',
};
