import { formatCount } from './counts'

export const galleryText = {
  addPhotos: 'Add photos',
  addToAlbum: (album: string) => `Add photos to ${album}`,
  addFailed: (count: number, reasons: string[]) =>
    `${formatCount(count, 'photo')} not added. ${reasons.join('. ')}`,
  limitReached: (maxCount: number) =>
    `A pet can have up to ${maxCount} photos. Delete some to add more`,
  emptyTitle: 'No photos yet',
  emptyMessage: (name: string) => `Clear, recent photos help people recognise ${name}.`,
  partialList: 'Earlier photos haven’t loaded yet.',
  albumsLabel: 'Albums',
  allPhotos: (count: number) => `All ${count}`,
  photoNumber: (index: number) => `Photo ${index + 1}`,
  position: (index: number, count: number) => `${index + 1} of ${count}`,
  cover: 'Cover',
  uploadStates: { pending: 'Pending', failed: 'Failed', rejected: 'Not saved' },
  uploading: 'Uploading',
  uploadNotes: {
    pending: 'Safe on this phone, and waiting to upload.',
    failed: 'The upload failed. We’ll keep trying.',
  },
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  edit: 'Edit',
  detailsTitle: 'Caption and album',
  caption: 'Caption',
  album: 'Album',
  albumPlaceholder: 'Walks, Puppy days…',
  setCover: 'Set as cover',
  currentCover: 'Cover photo',
  coverSaved: 'Cover changed. Finders will see this photo',
  delete: 'Delete',
  deleteDialog: (isCover: boolean) => ({
    title: isCover ? 'Delete the cover photo?' : 'Delete this photo?',
    message: isCover
      ? 'Finders will see no photo until you choose another cover. This can’t be undone.'
      : 'The photo and its caption will be deleted for good.',
    confirmLabel: 'Delete photo',
  }),
  reorder: 'Reorder photos',
  reorderHint: 'Hold and drag a photo, or tap to move it.',
  moveTitle: (index: number) => `Move photo ${index + 1}`,
  moves: {
    start: 'Move to start',
    earlier: 'Move earlier',
    later: 'Move later',
    end: 'Move to end',
  },
  moved: (index: number, count: number) => `Moved to position ${index + 1} of ${count}`,
  previousPage: 'Previous page',
  nextPage: 'Next page',
  pageRange: (startIndex: number, endIndex: number, count: number) =>
    `${startIndex + 1}–${endIndex} of ${count}`,
} as const
