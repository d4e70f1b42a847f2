// Crockford base32, as the server generates it.
const CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{10}$/
// Includes the Unicode dashes that keyboards substitute for a hyphen.
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015]/g
const APP_LINK_PATTERN = /^trotback:\/+t\/([\w-]+)/i
const WEB_LINK_PATTERN = /([a-z\d.-]+)(?::\d+)?\/t\/([\w-]+)/i

export function formatTagCode(code: string): string {
  return `${code.slice(0, 5)}-${code.slice(5)}`
}

/** Returns the unvalidated code of a link in `text`, or null if it links to no tag of `baseUrl`. */
export function extractLinkedCode(text: string, baseUrl: string): string | null {
  const [, appLinkCode] = APP_LINK_PATTERN.exec(text.trim()) ?? []
  if (appLinkCode) return appLinkCode

  const [, hostname, code] = WEB_LINK_PATTERN.exec(text) ?? []
  if (!hostname || !code) return null
  const server = new URL(baseUrl)
  // A server without HTTPS is a local one, which has several names: localhost and a LAN address.
  return server.protocol === 'http:' || hostname.toLowerCase() === server.hostname ? code : null
}

/** Returns the canonical form of a typed code or a pasted link's code, or null if malformed. */
export function parseTagCode(text: string, baseUrl: string): string | null {
  const code = (extractLinkedCode(text, baseUrl) ?? text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
  return CODE_PATTERN.test(code) ? code : null
}
