// Includes the dashes and invisible direction marks that come with a pasted number.
const SEPARATOR_PATTERN = /[\s()./\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]/g
// The "(0)" in "+44 (0)1632 960123" is dialled only without the country code.
const TRUNK_PREFIX_PATTERN = /(\+\d+\s*)\(0\)/
const NUMBER_PATTERN = /^(?:tel:?)?(\+?\d{3,15})(?:(?:,?ext|x|,)(\d+))?$/i

/** Returns a tel: URL, or null unless `text` is one phone number with an optional extension. */
export function buildPhoneUrl(text: string): string | null {
  const compactText = text
    .normalize('NFKC')
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(SEPARATOR_PATTERN, '')
  const [, number, extension] = NUMBER_PATTERN.exec(compactText) ?? []
  if (!number) return null
  return extension ? `tel:${number},${extension}` : `tel:${number}`
}
