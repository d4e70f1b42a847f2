const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/u

/** Keeps only the words of `title`, so that it cannot name another directory. */
export function buildPngFileName(title: string): string {
  return `${title.split(UNSAFE_CHARACTERS).filter(Boolean).join('-')}.png`
}
