import { PAGE_SIZE } from '@/components/artwork/tokens'
import type { Artwork } from '@/components/artwork/types'
import { posterText } from '@/i18n/posters'
import type { PosterContent } from '@/lib/poster-content'

import { Poster } from './Poster'
import { SOCIAL_IMAGE_SIZE, SocialImage } from './SocialImage'

export const POSTER_FORMATS = ['poster', 'social'] as const
export type PosterFormat = (typeof POSTER_FORMATS)[number]

const LAYOUTS = {
  poster: { Layout: Poster, size: PAGE_SIZE },
  social: { Layout: SocialImage, size: SOCIAL_IMAGE_SIZE },
}

export function buildPosterArtwork(format: PosterFormat, content: PosterContent): Artwork {
  const { Layout, size } = LAYOUTS[format]
  return {
    title: posterText.fileNames[format](content.name),
    size,
    hasPhoto: content.coverPhotoId !== null,
    element: <Layout content={content} />,
  }
}
