import { buildPhoneUrl } from '@/lib/phone-url'

/** The email keyboard has digits too, whereas the phone keypad has no letters. */
export const CONTACT_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'tel',
  autoCorrect: false,
} as const

/** `contactShared` is a phone number or an email address, as the server has validated. */
export function parseSharedContact(contactShared: string): {
  type: 'phone' | 'email'
  url: string | null
} {
  if (!contactShared.includes('@')) return { type: 'phone', url: buildPhoneUrl(contactShared) }
  const address = contactShared.split('@').map(encodeURIComponent).join('@')
  return { type: 'email', url: `mailto:${address}` }
}
