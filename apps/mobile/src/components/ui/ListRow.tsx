import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View, type AccessibilityProps } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { layout, spacing, useAppTheme } from '@/theme'

import { Icon } from './Icon'
import { Text } from './Text'

export interface ListRowProps extends AccessibilityProps {
  label: string
  onPress: () => void
  icon?: LucideIcon
  description?: string
  value?: string
  /** Replaces the chevron. Pass null for a row that opens no other view. */
  accessory?: ReactNode
  isDestructive?: boolean
  isLoading?: boolean
}

export function ListRow({
  label,
  onPress,
  icon,
  description,
  value,
  accessory = <Icon icon={ChevronRight} color="onSurfaceVariant" size={18} />,
  isDestructive = false,
  isLoading = false,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <TouchableRipple
      role="button"
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      {...accessibilityProps}
    >
      <View style={[layout.row, styles.row]}>
        {icon && <Icon icon={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
        <View style={styles.texts}>
          <View style={layout.shrink}>
            <Text weight="medium" color={isDestructive ? 'error' : 'onSurface'}>
              {label}
            </Text>
            {description && (
              <Text variant="small" color="onSurfaceVariant">
                {description}
              </Text>
            )}
          </View>
          {value && (
            <Text variant="small" color="onSurfaceVariant">
              {value}
            </Text>
          )}
        </View>
        {isLoading ? <ActivityIndicator aria-hidden color={colors.primary} /> : accessory}
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // A value that does not fit beside the label moves below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
})
