import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SCREEN_HEADER_HEIGHT } from '@/components/ui/ScreenHeader'
import type { Pet } from '@/lib/api/types'
import { layout, spacing } from '@/theme'

import { PetHeader } from './PetHeader'
import { PetHeroPhoto, PetHeroSummary } from './PetHero'
import { useHeaderCollapse } from './use-header-collapse'

// Fractions of the window's height. A lost pet's status card needs the space more than its photo.
const COLLAPSE_DISTANCE_RATIOS = { home: 0.28, lost: 0.21 }
const TABS_CHILD_INDEX = 1

interface CollapsingPetLayoutProps {
  pet: Pet
  /** Shown between the photo and the tabs. */
  statusCard: ReactNode
  tabs: ReactNode
  /** Scrolls with the header. If null, the header collapses and the layout ends at the tabs. */
  content: ReactElement | null
}

/** A photo header that shrinks into PetHeader, with the tabs sticking below it. */
export function CollapsingPetLayout({
  pet,
  statusCard,
  tabs,
  content,
}: CollapsingPetLayoutProps): ReactNode {
  const insets = useSafeAreaInsets()
  const collapseDistance = useWindowDimensions().height * COLLAPSE_DISTANCE_RATIOS[pet.status]
  const collapsedHeight = insets.top + SCREEN_HEADER_HEIGHT
  const isScrollable = content !== null
  const collapse = useHeaderCollapse({ isScrollable, collapsedHeight, collapseDistance })
  const [viewportHeight, setViewportHeight] = useState(0)

  return (
    <>
      <Animated.View style={[styles.photo, collapse.photoStyle]}>
        <PetHeroPhoto pet={pet} />
      </Animated.View>
      <View style={{ paddingTop: insets.top }}>
        <PetHeader pet={pet} isOverPhoto={!collapse.isCollapsed} />
      </View>
      <Animated.ScrollView
        ref={collapse.scrollRef}
        scrollEnabled={isScrollable}
        scrollsToTop={isScrollable}
        scrollEventThrottle={16}
        stickyHeaderIndices={[TABS_CHILD_INDEX]}
        onScroll={collapse.handleScroll}
        onLayout={({ nativeEvent }) => isScrollable && setViewportHeight(nativeEvent.layout.height)}
        style={isScrollable ? layout.fill : styles.tabsOnly}
        // Short content must still scroll far enough to collapse the header.
        contentContainerStyle={
          isScrollable && { minHeight: viewportHeight + collapseDistance + spacing.lg }
        }
      >
        <Animated.View
          aria-hidden={!isScrollable}
          onLayout={collapse.handleOverviewLayout}
          style={[styles.overview, collapse.overviewStyle]}
        >
          <Animated.View
            aria-hidden={collapse.isCollapsed}
            style={[{ height: collapseDistance }, collapse.summaryStyle]}
          >
            <PetHeroSummary pet={pet} />
          </Animated.View>
          {statusCard && <View style={styles.statusCard}>{statusCard}</View>}
        </Animated.View>
        <View>{tabs}</View>
        {content}
      </Animated.ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', top: 0, left: 0, right: 0 },
  tabsOnly: { flexGrow: 0, flexShrink: 0 },
  overview: { gap: spacing.lg, paddingBottom: spacing.lg },
  statusCard: { paddingHorizontal: spacing.lg },
})
