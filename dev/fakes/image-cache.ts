import type { ImageCacheService } from '@/services/image-cache'

export class InMemoryImageCache implements ImageCacheService {
  readonly cacheKeys = new Set<string>()

  cacheImage({ cacheKey }: { cacheKey: string }): Promise<void> {
    this.cacheKeys.add(cacheKey)
    return Promise.resolve()
  }
}
