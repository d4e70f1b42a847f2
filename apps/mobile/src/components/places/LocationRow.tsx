import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import { Icon, Text } from '@/components/ui'
import { layout, useAppTheme } from '@/theme'

import { FieldButton } from './FieldButton'

interface LocationRowProps {
  icon: LucideIcon
  label: string
  hint?: string
  trailingIcon?: LucideIcon
  isSelected: boolean
  isLoading?: boolean
  onPress: () => void
}

export function LocationRow({
  icon,
  label,
  hint,
  trailingIcon,
  isSelected,
  isLoading = false,
  onPress,
}: LocationRowProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <FieldButton
      aria-busy={isLoading}
      accessibilityHint={hint}
      borderColor={isSelected ? 'primary' : 'outline'}
      onPress={onPress}
    >
      <Icon icon={icon} color="primary" />
      <Text weight="medium" color={isSelected ? 'primary' : 'onSurface'} style={layout.fill}>
        {label}
      </Text>
      {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
      {!isLoading && trailingIcon && <Icon icon={trailingIcon} color="primary" />}
    </FieldButton>
  )
}
