export const photoText = {
  photo: 'Photo',
  viewer: 'Photo viewer',
  loadFailed: 'This photo couldn’t be loaded. Check your connection.',
  origins: { camera: 'Take a photo', library: 'Choose from library' },
  permissionDenied: {
    camera:
      'Trotback needs the camera to take a photo. Allow it in Settings, or choose one from your library.',
    library:
      'Trotback needs access to your photos to add one. Allow it in Settings, or take a new photo.',
  },
  fileErrors: {
    unsupportedFormat: 'Photos must be JPEG, PNG or HEIC',
    resizeFailed: 'The photo couldn’t be prepared. It may be damaged, or your phone may be full',
    writeFailed: 'The photo couldn’t be saved. Free up some space on your phone',
  },
} as const
