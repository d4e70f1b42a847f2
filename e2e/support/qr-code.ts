import decodeImage from 'jsqr'
import { PNG } from 'pngjs'

export function decodeQrCode(pngContent: Buffer) {
  const { data, width, height } = PNG.sync.read(pngContent)
  const result = decodeImage(new Uint8ClampedArray(data), width, height)
  if (!result) throw new Error(`No QR code in the image of ${width} x ${height} pixels`)
  return result.data
}
