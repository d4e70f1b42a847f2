import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useRef, useState, type ReactNode } from 'react'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'

import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto'
import { IconButton } from '@/components/ui'
import { galleryText } from '@/i18n/gallery'
import type { Photo } from '@/lib/photos/apply-operations'
import { spacing, TOUCH_TARGET_SIZE } from '@/theme'

interface PhotoPagerProps {
  photos: Photo[]
  index: number
  onIndexChange: (index: number) => void
}

export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactNode {
  const { width } = useWindowDimensions()
  const listRef = useRef<FlatList<Photo>>(null)
  const [height, setHeight] = useState<number>()
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null)
  const isZoomed = zoomedPhotoId === photos[index]?.id

  function showPage(pageIndex: number): void {
    listRef.current?.scrollToIndex({ index: pageIndex, animated: false })
    onIndexChange(pageIndex)
  }

  return (
    <>
      {/* FlatList does not recycle pages, so one photo's zoom cannot pass to another. */}
      <FlatList
        key={width}
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={index}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, pageIndex) => ({
          index: pageIndex,
          length: width,
          offset: width * pageIndex,
        })}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          onIndexChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
        }
        renderItem={({ item, index: pageIndex }) => (
          <View aria-hidden={pageIndex !== index} style={{ width, height }}>
            <ZoomablePhoto
              photoId={item.id}
              label={item.caption ?? galleryText.photoNumber(pageIndex)}
              onZoomChange={isPageZoomed => setZoomedPhotoId(isPageZoomed ? item.id : null)}
            />
          </View>
        )}
      />
      {!isZoomed && index > 0 && (
        <View style={[styles.arrow, { left: spacing.sm }]}>
          <IconButton
            icon={ChevronLeft}
            label={galleryText.previousPhoto}
            variant="onPhoto"
            onPress={() => showPage(index - 1)}
          />
        </View>
      )}
      {!isZoomed && index < photos.length - 1 && (
        <View style={[styles.arrow, { right: spacing.sm }]}>
          <IconButton
            icon={ChevronRight}
            label={galleryText.nextPhoto}
            variant="onPhoto"
            onPress={() => showPage(index + 1)}
          />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: '50%', marginTop: -TOUCH_TARGET_SIZE / 2 },
})
