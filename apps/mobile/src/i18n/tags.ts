export const tagText = {
  callToScan: (name: string) => `I’m ${name}. Scan me!`,
  qrCodeLabel: (name: string) => `QR code for ${name}`,
  privacyNotice: 'Finders can message you. They never see your name, email, phone or home.',
  preview: 'See what a finder sees',
  regenerate: 'Regenerate code',
  regenerated: 'New code ready. Remember to print a new tag',
  regenerateDialog: (name: string, isLost: boolean) => ({
    title: isLost ? `Regenerate while ${name} is lost?` : 'Regenerate the code?',
    message: isLost
      ? `The tag ${name} is wearing will stop working, so whoever finds ${name} can’t reach you through it. This can’t be undone.`
      : `Every tag you have printed for ${name} will stop working. This can’t be undone.`,
    confirmLabel: 'Regenerate',
  }),
  pendingTitle: 'The code is on its way',
  pendingMessage: (name: string) => `${name}’s code will appear when you’re online.`,
} as const
