import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import MapPin from 'lucide-react-native/icons/map-pin'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import PawPrint from 'lucide-react-native/icons/paw-print'
import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CountBadge, Icon, PressableScale, Text } from '@/components/ui'
import { useUnreadCount } from '@/hooks/api/use-inbox'
import { commonText } from '@/i18n/common'
import { layout, radii, useAppTheme } from '@/theme'

import type { TabParamList } from './types'

const TAB_ICONS = { MyPets: PawPrint, LostNearby: MapPin, Inbox: MessageCircle, Account: User }

interface TabButtonProps {
  name: keyof TabParamList
  isSelected: boolean
  badgeCount: number
  onPress: () => void
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps): ReactNode {
  const { colors } = useAppTheme()
  const label = commonText.tabs[name]
  const color = isSelected ? 'primary' : 'onSurfaceVariant'
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surface
  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? commonText.tabWithBadge(label, badgeCount) : label}
      hapticEffect="selection"
      onPress={onPress}
      style={[layout.center, styles.tab]}
    >
      <View style={[layout.center, styles.indicator, { backgroundColor }]}>
        <Icon icon={TAB_ICONS[name]} color={color} size={22} />
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  )
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useAppTheme()
  const unreadCount = useUnreadCount()
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            badgeCount={route.name === 'Inbox' ? unreadCount : 0}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 60, gap: 2 },
  indicator: { width: 56, height: 30, borderRadius: radii.card },
  badge: { position: 'absolute', top: -4, left: 30, width: 40, flexDirection: 'row' },
  label: { fontSize: 11 },
})
