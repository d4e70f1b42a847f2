import type { LinkService, SharingService } from '@/services/device'
import type { Unsubscribe } from '@/services/http'

function recordValue<T>(values: T[], value: T): Promise<void> {
  values.push(value)
  return Promise.resolve()
}

export class FakeLinks implements LinkService {
  readonly openedUrls: string[] = []
  launchUrl?: string
  private listener?: (url: string) => void

  openInBrowser = (url: string): Promise<void> => recordValue(this.openedUrls, url)
  openExternalUrl = (url: string): Promise<void> => recordValue(this.openedUrls, url)
  openSettings = (): Promise<void> => recordValue(this.openedUrls, 'app-settings:')

  subscribeToIncomingUrls(listener: (url: string) => void): Unsubscribe {
    this.listener = listener
    if (this.launchUrl) listener(this.launchUrl)
    return () => (this.listener = undefined)
  }

  receiveUrl(url: string): void {
    this.listener?.(url)
  }
}

export class FakeSharing implements SharingService {
  readonly copiedTexts: string[] = []
  readonly sharedTexts: string[] = []
  readonly sharedFiles: { fileName: string; content: string }[] = []

  copyText = (text: string): Promise<void> => recordValue(this.copiedTexts, text)
  shareText = (text: string): Promise<void> => recordValue(this.sharedTexts, text)
  shareJsonFile = (fileName: string, content: string): Promise<void> =>
    recordValue(this.sharedFiles, { fileName, content })
  deleteSharedFiles = (): void => void this.sharedFiles.splice(0)
}
