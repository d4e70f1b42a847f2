import { useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { SCREEN_HEADER_HEIGHT } from '@/components/ui/ScreenHeader'
import type { Pet } from '@/lib/api/types'
import { spacing } from '@/theme'

import { PetHeader } from './PetHeader'
import { PetHeroPhoto, PetHeroSummary } from './PetHero'

// Fractions of the window's height. A lost pet's status needs the room more than its photo.
const HERO_HEIGHT_RATIOS = { home: 0.28, lost: 0.21 }
const FADE_DISTANCE = 64
const TABS_CHILD_INDEX = 2

interface CollapsingPetLayoutProps {
  pet: Pet
  /** Shown between the photo and the tabs. */
  summary?: ReactNode
  tabs: ReactNode
  children: ReactNode
}

/** A photo header that shrinks into PetHeader on scroll, with the tabs sticking below it. */
export function CollapsingPetLayout({
  pet,
  summary,
  tabs,
  children,
}: CollapsingPetLayoutProps): ReactNode {
  const insets = useSafeAreaInsets()
  const collapseDistance = useWindowDimensions().height * HERO_HEIGHT_RATIOS[pet.status]
  const photoHeight = insets.top + SCREEN_HEADER_HEIGHT + collapseDistance
  const scrollY = useSharedValue(0)
  const [isCollapsed, setIsCollapsed] = useState(false)

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollY.value = contentOffset.y
    scheduleOnRN(setIsCollapsed, contentOffset.y > collapseDistance - FADE_DISTANCE / 2)
  })
  const photoStyle = useAnimatedStyle(() => ({
    height: Math.max(0, photoHeight - scrollY.value),
    opacity: interpolate(collapseDistance - scrollY.value, [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }))
  const summaryStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      collapseDistance - scrollY.value,
      [FADE_DISTANCE, 1.5 * FADE_DISTANCE],
      [0, 1],
      'clamp'
    ),
  }))

  return (
    <>
      <Animated.View style={[styles.photo, photoStyle]}>
        <PetHeroPhoto pet={pet} />
      </Animated.View>
      <View style={{ paddingTop: insets.top }}>
        <PetHeader pet={pet} isOverPhoto={!isCollapsed} />
      </View>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        stickyHeaderIndices={[TABS_CHILD_INDEX]}
      >
        <Animated.View
          aria-hidden={isCollapsed}
          style={[{ height: collapseDistance }, summaryStyle]}
        >
          <PetHeroSummary pet={pet} />
        </Animated.View>
        <View style={styles.summary}>{summary}</View>
        <View>{tabs}</View>
        {children}
      </Animated.ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', top: 0, left: 0, right: 0 },
  summary: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
})
