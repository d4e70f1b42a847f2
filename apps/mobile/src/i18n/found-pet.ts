export const foundPetText = {
  title: 'I found a pet',
  scanner: {
    introTitle: 'Is there a tag on the collar?',
    introMessage: 'Scan it to message the owner.',
    start: 'Scan the tag',
    instruction: 'Point at the QR code',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    permissionDenied:
      'Trotback needs the camera to scan a tag. Allow it in Settings, or type the code below.',
    unavailable: 'The camera didn’t start. You can type the code below.',
    foreignCode:
      'That QR code isn’t a Trotback tag. If it’s another kind of pet tag, try your phone’s camera app.',
  },
  codeEntry: {
    label: 'Or type the code',
    placeholder: '7K3MQ-9XW2B',
    hint: 'It’s next to the QR code. A link works too.',
    malformed: 'Enter the 10 letters and numbers from a Trotback tag or poster',
    submit: 'Find this pet',
  },
  noTag: {
    title: 'No tag?',
    safety: 'Keep the pet somewhere safe and quiet, with water. Don’t chase one that runs.',
    microchip: 'Ask a vet or shelter to scan for a microchip. It’s usually free.',
    neighbours: 'Knock on nearby doors and look for posters. Most lost pets are close to home.',
    authorities: 'Tell the council’s animal warden or a local shelter. Owners call them first.',
    lostNearby: 'See pets lost nearby',
  },
  savedThreads: {
    title: 'Your conversations',
    open: 'Open the conversation',
    remove: (name: string) => `Remove the conversation about ${name}`,
    removeDialog: (name: string) => ({
      title: 'Remove this conversation?',
      message: `To read replies about ${name}, you’ll need the tag or your private link. The owner keeps their copy.`,
      confirmLabel: 'Remove',
    }),
  },
} as const
