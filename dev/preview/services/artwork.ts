import { domToBlob } from 'modern-screenshot'

import type { ArtworkService } from '@/services/artwork'
import { buildPageHtml } from '@/services/native/print-page'

import { downloadFile } from './device'
import { requirePhotoPermission } from './photo-permission'

const fileNamesByUri = new Map<string, string>()

function downloadImage(imageUri: string): Promise<void> {
  return downloadFile(fileNamesByUri.get(imageUri) ?? '', imageUri)
}

export const artwork: ArtworkService = {
  captureView: async (view, fileName) => {
    const blob = await domToBlob(view as unknown as HTMLElement, { scale: devicePixelRatio })
    const imageUri = URL.createObjectURL(blob)
    fileNamesByUri.set(imageUri, fileName)
    return imageUri
  },
  shareImage: downloadImage,
  saveImage: requirePhotoPermission(downloadImage),
  printImage: imageUri => {
    const frame = document.createElement('iframe')
    frame.id = 'print-frame'
    frame.hidden = true
    frame.srcdoc = buildPageHtml(imageUri)
    frame.onload = () => frame.contentWindow?.print()
    document.getElementById(frame.id)?.remove()
    document.body.append(frame)
    return Promise.resolve()
  },
}
