export const receipts = {
  sources: {
    camera: 'Camera',
    gallery: 'Gallery',
    pdf: 'PDF',
  },
  count_one: '{{count}} receipt',
  count_other: '{{count}} receipts',
  position: 'Receipt {{number}} of {{total}}',
  view: 'View receipt {{number}}',
  remove: 'Remove receipt {{number}}',
  cameraDenied: 'Tandem can’t use your camera. Choose a photo from your gallery, or allow the camera in Settings.',
  problems: {
    tooLarge: 'A file is over 10 MB, so we left it out. Choose a smaller one or take a photo.',
    empty: 'A file is empty, so we left it out. Choose another.',
    tooMany: 'You can add up to 5 files, so we kept the first ones.',
    unreadable: 'We couldn’t add that file. Try again, or choose another.',
    galleryDenied: 'Tandem can’t open your photos. Allow it in Settings.',
  },
};
