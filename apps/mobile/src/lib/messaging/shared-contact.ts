import { buildPhoneUrl } from '@/lib/phone-url'

/** `contactShared` is a phone number or an email address, as the server has validated. */
export function parseSharedContact(contactShared: string): {
  type: 'phone' | 'email'
  url: string | null
} {
  if (!contactShared.includes('@')) return { type: 'phone', url: buildPhoneUrl(contactShared) }
  const address = contactShared.split('@').map(encodeURIComponent).join('@')
  return { type: 'email', url: `mailto:${address}` }
}
