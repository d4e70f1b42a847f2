import type { Unsubscribe } from './http'

export type HapticEffect = 'selection' | 'light' | 'medium' | 'success' | 'error'

export interface HapticsService {
  playEffect: (effect: HapticEffect) => void
}

export interface LinkService {
  openInBrowser: (url: string) => Promise<void>
  /** Hands `url` (tel:, mailto:, a maps link) to another app. Rejects if none handles it. */
  openExternalUrl: (url: string) => Promise<void>
  openSettings: () => Promise<void>
  /** Passes the URL that launched the app, and then each URL that the running app receives. */
  subscribeToIncomingUrls: (listener: (url: string) => void) => Unsubscribe
}

export interface SharingService {
  copyText: (text: string) => Promise<void>
  shareText: (text: string) => Promise<void>
  shareJsonFile: (fileName: string, content: string) => Promise<void>
  /** Deletes the exports, tags and posters that were written to the device for sharing. */
  deleteSharedFiles: () => void
}
