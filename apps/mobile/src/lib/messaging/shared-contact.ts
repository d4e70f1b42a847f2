const EXTENSION_PATTERN = /x|ext/i

function buildPhoneUrl(phoneNumber: string): string {
  // In "+44 (0)7700", the trunk prefix is not dialled.
  const dialledText = phoneNumber.replace(/(\d\)? ?)\(0\)/, '$1')
  const parts = dialledText.split(EXTENSION_PATTERN).map(part => part.replace(/[^\d+]/g, ''))
  // A comma makes the phone pause before the extension.
  return `tel:${parts.join(',')}`
}

/** `contactShared` is a phone number or an email address, as the server has validated. */
export function parseSharedContact(contactShared: string): {
  type: 'phone' | 'email'
  url: string
} {
  if (!contactShared.includes('@')) return { type: 'phone', url: buildPhoneUrl(contactShared) }
  const address = contactShared.split('@').map(encodeURIComponent).join('@')
  return { type: 'email', url: `mailto:${address}` }
}
