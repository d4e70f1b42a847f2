export const outboxText = {
  createPet: (name: string) => `Add ${name}`,
  updatePet: 'Edit profile',
  hidePetDetails: 'Hide details (public until sent)',
  setCover: 'Change cover photo',
  deletePet: (name: string) => `Delete ${name} (tag works until sent)`,
  uploadPhoto: 'Upload photo',
} as const
