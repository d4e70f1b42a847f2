import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import type { PickedPhoto } from '@/services/photos'

const MAX_EDGE_PIXELS = 2048
const JPEG_QUALITY = 0.85

/** Returns the URI of a temporary JPEG whose long edge is at most MAX_EDGE_PIXELS. */
export async function resizePhoto({ uri, width, height }: PickedPhoto): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS })
  }
  const image = await context.renderAsync()
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  // Frees the native bitmaps now, since a batch of photos outruns the garbage collector.
  image.release()
  context.release()
  return result.uri
}
