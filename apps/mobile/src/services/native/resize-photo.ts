import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator'

import { PhotoFileError, type PickedPhoto } from '@/services/photos'

const MAX_EDGE_PIXELS = 2048
const JPEG_QUALITY = 0.85
const ACCEPTED_MIME_TYPE_PATTERN = /^image\/(jpe?g|png|hei[cf])/

/** Returns the URI of a temporary JPEG or PNG whose long edge is at most MAX_EDGE_PIXELS. */
export async function resizePhoto({ uri, width, height, mimeType }: PickedPhoto): Promise<string> {
  if (mimeType && !ACCEPTED_MIME_TYPE_PATTERN.test(mimeType))
    throw new PhotoFileError('unsupportedFormat')

  const context = ImageManipulator.manipulate(uri)
  let image: ImageRef | undefined
  try {
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS })
    }
    // JPEG would turn transparent pixels black. The server flattens them on white.
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG
    image = await context.renderAsync()
    return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri
  } catch (cause) {
    throw new PhotoFileError('resizeFailed', { cause })
  } finally {
    // Frees the native bitmaps now, since a batch of photos outruns the garbage collector.
    image?.release()
    context.release()
  }
}
