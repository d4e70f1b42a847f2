export const notificationText = {
  /** The keys are the channel ids that the server sends. */
  channelNames: {
    messages: 'Messages and tag scans',
    'lost-alerts': 'Lost pets near home',
    reminders: 'Reminders',
  },
  promptTitle: 'Hear from a finder straight away',
  promptMessage: 'Turn on notifications, and we’ll tell you the moment someone writes.',
  allow: 'Turn on notifications',
  denied:
    'Notifications are off, so you could miss a finder’s message. We’ll still email you, and show it here.',
} as const
