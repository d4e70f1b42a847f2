import { File } from 'expo-file-system'
import { getLocales } from 'expo-localization'
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy'
import { printAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { captureRef } from 'react-native-view-shot'

import type { ArtworkService } from '@/services/artwork'
import { PermissionDeniedError } from '@/services/permissions'

import { buildPageHtml, getPaperOptions } from './print-page'
import { getSharedDirectory } from './sharing'

/** iOS rejects when the user closes the print dialog. Android resolves once the dialog opens. */
function ignorePrintCancellation(error: Error & { code?: string }): void {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error
}

export const artwork: ArtworkService = {
  captureView: async (view, fileName) => {
    // On iOS, the default method returns a blank image of a view larger than the screen.
    const temporaryUri = await captureRef(view, { format: 'png', useRenderInContext: true })
    const directory = getSharedDirectory()
    directory.create({ intermediates: true, idempotent: true })
    const file = new File(directory, fileName)
    // On iOS, temporaryUri is a path without a scheme.
    await new File(temporaryUri.replace(/^\//, 'file:///')).move(file, { overwrite: true })
    return file.uri
  },
  shareImage: imageUri => shareAsync(imageUri, { mimeType: 'image/png', UTI: 'public.png' }),
  saveImage: async imageUri => {
    const isWriteOnly = true
    const { granted } = await requestPermissionsAsync(isWriteOnly, [])
    if (!granted) throw new PermissionDeniedError('photo library')
    await saveToLibraryAsync(imageUri)
  },
  printImage: async imageUri => {
    // The web view that renders the page cannot read a local file.
    const html = buildPageHtml(`data:image/png;base64,${await new File(imageUri).base64()}`)
    const paperOptions = getPaperOptions(getLocales()[0].regionCode)
    await printAsync({ html, ...paperOptions }).catch(ignorePrintCancellation)
  },
}
