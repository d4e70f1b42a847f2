export const publicProfileText = {
  title: 'Pet profile',
  heading: (name: string) => `I’m ${name}`,
  lost: 'LOST',
  lastSeen: (area: string | null | undefined, duration: string | null) => {
    const time = duration ? `${duration} ago` : 'just now'
    return area ? `last seen near ${area}, ${time}` : `last seen ${time}`
  },
  fromOwner: 'From the owner',
  temperament: 'Temperament',
  temperamentNote: 'Good to know',
  openConversation: 'Open your conversation',
  conversationHint: 'You’ve already written to the owner.',
  inactive: {
    title: 'This tag is no longer active',
    message: 'The pet may be home already. If one is with you, a vet can look for a microchip.',
    action: 'Try another code',
  },
  ownPet: {
    message: 'This is how finders see your pet.',
    action: 'Go to my pet',
  },
  contact: {
    title: 'Contact owner',
    presets: 'Quick messages',
    havePet: (name: string) => ({ label: `I have ${name}`, body: `I have ${name} with me.` }),
    sawPet: (name: string) => ({ label: `I saw ${name}`, body: `I saw ${name}.` }),
    body: 'Message',
    bodyPlaceholder: 'Write a message',
    bodyRequired: 'Write a message, or tap one above',
    senderName: 'Your name (optional)',
    contactShared: 'Phone or email (optional)',
    contactHint: 'Only the owner sees it. Without it, you read the reply in this app.',
    send: 'Send to owner',
    termsAgreement: 'By sending, you accept our terms and privacy notice.',
  },
  sighting: {
    expand: 'Seen earlier or elsewhere?',
    when: 'When',
    where: 'Where',
    wherePlaceholder: 'Street or landmark',
  },
  location: {
    label: 'Share my location',
    statuses: {
      idle: undefined,
      pending: 'Finding you…',
      success: 'Location added',
      error: 'Couldn’t get it. You can still send.',
    },
    permissionDenied: 'Allow location in Settings, or say where you are in your message.',
    sentWithout: 'Sent without your location. Tell the owner where you are.',
  },
  report: {
    title: 'Report this profile',
    explanation: 'Your report goes to the people who run Trotback. The owner won’t see it.',
    reason: 'What’s wrong?',
    reasonRequired: 'Choose what’s wrong',
    reasons: {
      scam: 'It’s a scam or a fake',
      offensive: 'The photo or text is offensive',
      personal_details: 'It shows someone’s personal details',
      other: 'Something else',
    },
    details: 'Tell us more (optional)',
    send: 'Send report',
    sent: 'Thank you. We have your report',
  },
} as const
