import { normalizeName } from '@/lib/normalize-name'

const MAX_SUGGESTION_COUNT = 8

/** Returns the albums in the order of their first photos. */
export function listAlbums(photos: { album: string | null }[]): string[] {
  return [...new Set(photos.flatMap(({ album }) => album ?? []))]
}

export function suggestAlbums(albums: string[], input: string): string[] {
  const query = normalizeName(input)
  return albums.filter(album => normalizeName(album).includes(query)).slice(0, MAX_SUGGESTION_COUNT)
}

/** Returns the existing spelling of `input`, so that "walks" joins the album "Walks". */
export function resolveAlbum(albums: string[], input: string): string | null {
  if (!input) return null
  return albums.find(album => normalizeName(album) === normalizeName(input)) ?? input
}
