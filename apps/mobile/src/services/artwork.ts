import type { View } from 'react-native'

/** Leaves a margin of at least 10 mm on both A4 and Letter paper. */
export const PAGE_SIZE_MM = { width: 190, height: 255 } as const

/** Turns a rendered tag or poster into a PNG, and hands that to the system. */
export interface ArtworkService {
  /** Returns the URI of a PNG with one pixel for each physical pixel of `view`. */
  captureView: (view: View, fileName: string) => Promise<string>
  shareImage: (imageUri: string) => Promise<void>
  /** Adds the image to the photo library. Rejects with PermissionDeniedError. */
  saveImage: (imageUri: string) => Promise<void>
  /** Prints the image at PAGE_SIZE_MM. Also resolves if the user cancels. */
  printImage: (imageUri: string) => Promise<void>
}
