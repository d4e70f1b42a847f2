export const artworkText = {
  actions: { share: 'Share', save: 'Save', print: 'Print' },
  saved: 'Saved to your photos',
  saveDenied:
    'Trotback needs permission to add this image to your photos. You can allow it in Settings, or use Share instead.',
  photoOmitted: 'The photo wouldn’t load, so it’s left out. Try again when you’re online',
} as const
