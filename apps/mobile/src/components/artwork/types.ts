import type { ReactNode } from 'react'

export type ArtworkAction = 'share' | 'save' | 'print'

/** A tag, tag sheet or poster that can be previewed and captured. */
export interface Artwork {
  /** The basis of the file name. */
  title: string
  size: { width: number; height: number }
  /** Whether `element` holds an ArtworkPhoto with a photo, for which a capture has to wait. */
  hasPhoto: boolean
  element: ReactNode
}
