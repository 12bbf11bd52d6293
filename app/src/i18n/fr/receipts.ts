import type * as en from '../en';

export const receipts: typeof en.receipts = {
  sources: {
    camera: 'Photo',
    gallery: 'Galerie',
    pdf: 'PDF',
  },
  count_one: '{{count}} reçu',
  count_other: '{{count}} reçus',
  position: 'Reçu {{number}} de {{total}}',
  view: 'Voir le reçu {{number}}',
  remove: 'Retirer le reçu {{number}}',
  cameraDenied:
    'Tandem n’a pas accès à l’appareil photo. Choisissez une photo dans votre galerie ou autorisez l’accès dans les réglages.',
  problems: {
    tooLarge: 'Un fichier dépasse 10 Mo et n’a pas été ajouté. Choisissez-en un plus léger ou prenez une photo.',
    empty: 'Un fichier est vide et n’a pas été ajouté. Choisissez-en un autre.',
    tooMany: 'Vous pouvez ajouter jusqu’à 5 fichiers. Nous avons gardé les premiers.',
    unreadable: 'Impossible d’ajouter ce fichier. Réessayez ou choisissez-en un autre.',
    galleryDenied: 'Tandem n’a pas accès à vos photos. Autorisez l’accès dans les réglages.',
  },
};
