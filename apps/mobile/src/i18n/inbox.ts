const CARE_ADVICE: Record<string, string> = {
  dog: 'keep them on a lead or behind a closed gate, away from roads.',
  cat: 'keep them in a quiet room or a box with air holes.',
}

export const inboxText = {
  emptyTitle: 'No messages yet',
  emptyMessage: 'When someone scans a tag or spots your pet, their message arrives here.',
  emptyAction: 'Go to My Pets',
  helpedHeading: 'Pets you helped with',
  unnamedFinder: { tag: 'Finder', listing: 'Sighting' },
  threadTitle: {
    tag: (finderName: string | null) => `${finderName ?? 'Finder'} · scanned the tag`,
    listing: (finderName: string | null) => `${finderName ?? 'Sighting'} · from the listing`,
  },
  threadSubtitle: {
    tag: (petName: string) => `Scanned ${petName}’s tag`,
    listing: (petName: string) => `From ${petName}’s lost listing`,
  },
  ownMessage: (body: string) => `You: ${body}`,
  now: 'Now',
  minutes: (count: number) => `${count} min`,
  hours: (count: number) => `${count} h`,
  today: 'Today',
  yesterday: 'Yesterday',
  conversation: 'Conversation',
  scamWarning: 'A real finder won’t ask for money or a code sent to your phone.',
  sentAs: (petName: string) => `Sent as ${petName}`,
  replyPlaceholder: 'Write a reply',
  send: 'Send',
  quickReplies: {
    tag: (petName: string) => [
      'I’m on my way',
      `Can you stay with ${petName}?`,
      'Where are you now?',
      'Thank you so much',
    ],
    listing: (petName: string) => [
      'I’m on my way',
      `Which way did ${petName} go?`,
      'Please don’t chase',
      'Thank you so much',
    ],
  },
  quarantine: {
    preview: 'Message held back',
    ownerNotice: 'Held back because it contains a link. Links from strangers can be scams.',
    finderNotice:
      'Held back because it contains a link. Send it again without the link, so that the owner sees it straight away.',
    reveal: 'Show anyway',
  },
  sighting: {
    title: 'Seen',
    titleWithTime: (day: string, time: string) => `Seen ${day} around ${time}`,
    onDay: { today: 'today', yesterday: 'yesterday' },
  },
  location: {
    shared: 'Shared location',
    atLastSeen: 'At the last-seen point',
    fromLastSeen: (distance: string, direction: string) => `${distance} ${direction} of last seen`,
    compassPoints: [
      'north',
      'north-east',
      'east',
      'south-east',
      'south',
      'south-west',
      'west',
      'north-west',
    ],
    directions: 'Directions',
  },
  copy: 'Copy',
  copied: 'Copied',
  noAppForLink: 'No app on this phone can open that. Copy it instead',
  contact: {
    phone: { action: 'Call', warning: 'Calling shows them your number.' },
    email: { action: 'Email', warning: 'Emailing shows them your address.' },
  },
  menu: 'Conversation options',
  report: 'Report abuse',
  reportDescription: 'Closes this conversation for both of you',
  reportDialog: {
    title: 'Report this conversation?',
    message:
      'Neither of you will be able to send messages. You can still read it, and undo the report.',
    confirmLabel: 'Report and close',
  },
  undoReport: 'Undo report',
  closed: 'This conversation is closed',
  deletedTitle: 'This conversation is no longer available',
  deletedMessage: 'The pet’s profile or the sender’s account has been deleted.',
  goBack: 'Go back',
  finderSubtitle: 'Private, with the owner',
  followUp: {
    addLocation: 'Add location',
    locationBody: 'Here’s where I am.',
    addContact: 'Add contact',
    contactLabel: 'Phone or email',
    contactBody: 'Here’s how to reach me.',
    lastMessageHint:
      'You can send one more message for now. Add your number so the owner can call.',
  },
  waiting: {
    sentTitle: 'Message sent.',
    sentMessage: 'The reply will appear here.',
    title: 'While you wait',
    listAdvice: (petName: string, species: string) => [
      `If ${petName} is with you, ${CARE_ADVICE[species] ?? 'keep them somewhere warm, quiet and secure.'}`,
      'Offer water but no food. Don’t chase: a frightened pet runs further.',
      'Hurt, or you can’t stay? A vet or shelter can help, and check for a microchip.',
    ],
  },
  privateLink: {
    hint: 'Keep your private link to come back to the reply. Anyone with it can read and write here.',
    copy: 'Copy link',
    share: 'Share link',
  },
} as const
