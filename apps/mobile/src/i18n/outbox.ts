import { formatCount } from './counts'

export const outboxText = {
  createPet: (name: string) => `Add ${name}`,
  updatePet: 'Edit profile',
  hidePetDetails: 'Edit profile (old details stay public until sent)',
  publicUntilSent: 'Saved. What you removed stays public until you’re back online.',
  setCover: 'Change cover photo',
  deletePet: (name: string) => `Delete ${name} (tag works until sent)`,
  uploadPhoto: 'Upload photo',
  updatePhoto: 'Edit photo caption or album',
  deletePhoto: 'Delete photo',
  reorderPhotos: 'Reorder photos',
  banner: {
    offline: 'You’re offline.',
    offlinePhotos: (count: number) => `Offline. ${formatCount(count, 'photo')} will upload later.`,
    offlineChanges: (count: number) =>
      `Offline. ${formatCount(count, 'change')} will be sent later.`,
    retrying: (count: number) => `${formatCount(count, 'change')} not sent yet. We’ll keep trying.`,
    rejected: (count: number) => `${formatCount(count, 'change')} couldn’t be saved.`,
    hint: 'Opens the list of unsent changes',
  },
  title: 'Unsent changes',
  explanation: 'These stay safe on this phone until they’re sent.',
  emptyTitle: 'Nothing left to send',
  emptyMessage: 'Changes that you make offline wait here.',
  statuses: {
    waiting: 'Waiting to send',
    network: 'Couldn’t reach Trotback. We’ll keep trying',
    server: 'Trotback couldn’t save this. We’ll keep trying',
  },
  retry: 'Retry',
  discard: 'Discard',
  discardChange: (description: string) => `Discard: ${description}`,
  dismiss: 'Dismiss',
  discardDialog: (description: string, dependentCount: number) => ({
    title: 'Discard this change?',
    message:
      dependentCount === 0
        ? `“${description}” will be undone and won’t be sent.`
        : `“${description}” and ${formatCount(dependentCount, 'related change')} will be undone and won’t be sent.`,
    confirmLabel: 'Discard change',
    cancelLabel: 'Keep it',
  }),
} as const
