import { useState, type ReactNode } from 'react'

import { artworkText } from '@/i18n/artwork'
import { buildPngFileName } from '@/lib/file-name'
import { useServices } from '@/providers/ServicesProvider'
import { PermissionDeniedError } from '@/services/permissions'
import { showErrorToast, showToast } from '@/store/toast-store'

import { ArtworkRenderer, type RenderResult } from './ArtworkRenderer'
import type { Artwork, ArtworkAction } from './types'

interface ArtworkExport {
  exportArtwork: (action: ArtworkAction, artwork: Artwork) => void
  /** The capture in progress. The caller must render its `renderer`. */
  capture: { action: ArtworkAction; renderer: ReactNode } | null
  isSaveDenied: boolean
}

export function useArtworkExport(): ArtworkExport {
  const { captureView, shareImage, saveImage, printImage } = useServices().artwork
  const [capture, setCapture] = useState<ArtworkExport['capture']>(null)
  const [isSaveDenied, setIsSaveDenied] = useState(false)
  const handlersByAction = { share: shareImage, save: saveImage, print: printImage }

  function renderArtwork(action: ArtworkAction, artwork: Artwork): Promise<RenderResult> {
    return new Promise(resolve => {
      setCapture({ action, renderer: <ArtworkRenderer artwork={artwork} onReady={resolve} /> })
    })
  }

  async function runExport(action: ArtworkAction, artwork: Artwork): Promise<void> {
    const { view, isPhotoOmitted } = await renderArtwork(action, artwork)
    const fileName = buildPngFileName(artwork.title)
    const imageUri = await captureView(view, fileName).finally(() => setCapture(null))
    if (isPhotoOmitted) showToast(artworkText.photoOmitted, 'warning')
    await handlersByAction[action](imageUri)
    if (action === 'save' && !isPhotoOmitted) showToast(artworkText.saved)
  }

  function exportArtwork(action: ArtworkAction, artwork: Artwork): void {
    if (capture) return
    setIsSaveDenied(false)
    runExport(action, artwork).catch((error: unknown) => {
      if (error instanceof PermissionDeniedError) setIsSaveDenied(true)
      else showErrorToast(error)
    })
  }

  return { exportArtwork, capture, isSaveDenied }
}
