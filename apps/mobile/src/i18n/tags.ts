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
  imageTitle: (name: string) => `Tag for ${name}`,
  sheet: {
    title: (name: string) => `Tags for ${name}`,
    instructions:
      'Cut along the dashed lines, laminate or cover with clear tape, then punch the hole. Scan once to check.',
    sizeNames: { small: 'Small', medium: 'Medium', large: 'Large' },
    sizeLabel: (sizeName: string, widthMm: number) => `${sizeName} collar tags · ${widthMm} mm`,
    carrierCard: 'Carrier card',
    rulerHint: (widthMm: number) => `Printed at 100%, this line is ${widthMm} mm long`,
  },
  carrierCard: {
    greeting: (name: string) => `I’m ${name}`,
    callToScan: 'Found me? Scan my code.',
    instructions: 'You can message my owner straight away, with no app or account.',
  },
} as const
