import type { LinkService, SharingService } from '@/services/device'
import type { NetworkService } from '@/services/http'

function openWindow(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener')
  return Promise.resolve()
}

export function downloadFile(fileName: string, url: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click()
  return Promise.resolve()
}

export const links: LinkService = {
  openInBrowser: openWindow,
  openExternalUrl: openWindow,
  openSettings: () => Promise.resolve(window.alert('On a phone, this opens the app’s settings.')),
  // Opening /t/CODE on the preview's port stands for a launch by a tag link.
  subscribeToIncomingUrls: listener => {
    listener(window.location.href)
    return () => undefined
  },
}

export const sharing: SharingService = {
  copyText: text => navigator.clipboard.writeText(text),
  shareText: text =>
    Promise.resolve(void window.prompt('On a phone, this opens the share sheet.', text)),
  deleteSharedFiles: () => undefined,
  shareJsonFile: (fileName, content) =>
    downloadFile(fileName, URL.createObjectURL(new Blob([content], { type: 'application/json' }))),
}

export const network: NetworkService = {
  subscribe: listener => {
    const controller = new AbortController()
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      })
    }
    listener(navigator.onLine)
    return () => controller.abort()
  },
}
