import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { commonText } from '@/i18n/common'
import { layout, spacing } from '@/theme'

import { IconButton } from './IconButton'
import { Text } from './Text'

export const SCREEN_HEADER_HEIGHT = 60

interface ScreenHeaderProps {
  title?: string
  subtitle?: string
  avatar?: ReactNode
  action?: ReactNode
}

export function ScreenHeader({ title, subtitle, avatar, action }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation()
  return (
    <View style={[layout.row, styles.header]}>
      <IconButton icon={ChevronLeft} label={commonText.back} onPress={() => navigation.goBack()} />
      <View style={[layout.row, layout.fill]}>
        {avatar}
        <View style={layout.fill}>
          {title && (
            <Text
              role="heading"
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </Text>
          )}
          {subtitle && (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: SCREEN_HEADER_HEIGHT, paddingHorizontal: spacing.sm, gap: spacing.xs },
  title: { fontSize: 18, lineHeight: 24 },
})
