import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, PressableScale, Text } from '@/components/ui'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useIsOnline } from '@/hooks/use-connectivity'
import { useOutboxState } from '@/hooks/use-outbox'
import { outboxText } from '@/i18n/outbox'
import { summarizeOutbox } from '@/lib/outbox/summary'
import { fixedColors, layout, radii, spacing, TOUCH_TARGET_SIZE, useAppTheme } from '@/theme'

const STATUS_ICONS = { offline: WifiOff, retrying: RefreshCw, rejected: CircleAlert }

export function OutboxBanner(): ReactNode {
  const navigation = useNavigation()
  const { colors } = useAppTheme()
  const isOnline = useIsOnline()
  const summary = useOutboxState(({ entries }) => summarizeOutbox(entries, isOnline))
  const hasEntries = useOutboxState(({ entries }) => entries.length > 0)
  useAnnouncement(navigation.isFocused() ? summary?.message : undefined)
  if (!summary) return null

  const isRejected = summary.status === 'rejected'
  const color = isRejected ? 'onError' : 'onBrand'
  const backgroundColor = isRejected ? colors.error : fixedColors.offline
  const style = [layout.row, styles.banner, { backgroundColor }]
  const content = (
    <>
      <Icon icon={STATUS_ICONS[summary.status]} color={color} size={18} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4} style={layout.fill}>
        {summary.message}
      </Text>
    </>
  )

  if (!hasEntries) return <View style={style}>{content}</View>
  return (
    <PressableScale
      pressedScale={0.98}
      accessibilityHint={outboxText.banner.hint}
      onPress={() => navigation.navigate('UnsentChanges')}
      style={style}
    >
      {content}
      <Icon icon={ChevronRight} color={color} size={18} />
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
})
