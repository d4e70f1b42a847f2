export interface RemoteImage {
  uri: string
  headers: Record<string, string>
  cacheKey: string
}

export interface ImageCacheService {
  /** Downloads `image` to the disk cache that image views read, unless it is already there. */
  cacheImage: (image: RemoteImage) => Promise<void>
}
