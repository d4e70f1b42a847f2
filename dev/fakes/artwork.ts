import type { ArtworkService } from '@/services/artwork'
import { PermissionDeniedError } from '@/services/permissions'

import { FakePermission } from './permissions'

/** Uses an image's file name as its URI. */
export class FakeArtwork extends FakePermission implements ArtworkService {
  readonly outputs: { action: 'share' | 'save' | 'print'; fileName: string }[] = []

  captureView: ArtworkService['captureView'] = (_view, fileName) => Promise.resolve(fileName)

  shareImage = (fileName: string): Promise<void> => {
    this.outputs.push({ action: 'share', fileName })
    return Promise.resolve()
  }

  saveImage = async (fileName: string): Promise<void> => {
    const permission = await this.requestPermission()
    if (permission !== 'granted') throw new PermissionDeniedError('photo library')
    this.outputs.push({ action: 'save', fileName })
  }

  printImage = (fileName: string): Promise<void> => {
    this.outputs.push({ action: 'print', fileName })
    return Promise.resolve()
  }
}
