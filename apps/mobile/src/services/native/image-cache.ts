import { Image } from 'expo-image'

import type { ImageCacheService } from '@/services/image-cache'

export const imageCache: ImageCacheService = {
  cacheImage: async image => {
    if (await Image.getCachePathAsync(image.cacheKey)) return
    // Image.prefetch takes no cacheKey, so views would not find the file that it stores.
    const imageRef = await Image.loadAsync(image)
    imageRef.release()
  },
}
