import { parseISO } from 'date-fns/parseISO'
import Calendar from 'lucide-react-native/icons/calendar'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { commonText } from '@/i18n/common'
import { formatCalendarDate, formatLongDate } from '@/lib/dates'
import { layout, radii, spacing, useAppTheme } from '@/theme'

import { DatePickerModal } from './DatePickerModal'
import { Field, type FieldProps } from './Field'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { PressableScale } from './PressableScale'
import { Text } from './Text'

interface DateFieldProps extends FieldProps {
  label: string
  isLabelHidden?: boolean
  /** YYYY-MM-DD */
  value: string | null
  maximumDate?: Date
  accessory?: ReactNode
  onChange: (value: string) => void
  /** Set it for an optional date. */
  onClear?: () => void
}

export function DateField({
  label,
  isLabelHidden,
  value,
  maximumDate,
  accessory,
  onChange,
  onClear,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { colors } = useAppTheme()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const valueText = value ? formatLongDate(value) : commonText.chooseDate
  const borderColor = fieldProps.error ? colors.error : colors.outline

  function closePicker(date: Date | null): void {
    setIsPickerOpen(false)
    if (date) onChange(formatCalendarDate(date))
  }

  return (
    <Field label={isLabelHidden ? undefined : label} {...fieldProps}>
      <View style={[styles.outline, { backgroundColor: colors.surface, borderColor }]}>
        <PressableScale
          aria-label={`${label}: ${valueText}`}
          pressedScale={0.98}
          onPress={() => setIsPickerOpen(true)}
          style={[layout.row, styles.button]}
        >
          <Icon icon={Calendar} color="onSurfaceVariant" />
          <Text color={value ? 'onSurface' : 'onSurfaceVariant'} style={layout.fill}>
            {valueText}
          </Text>
          {accessory}
        </PressableScale>
        {value && onClear && (
          <IconButton icon={X} label={commonText.clearField(label)} onPress={onClear} />
        )}
      </View>
      {isPickerOpen && (
        <DatePickerModal
          title={label}
          mode="date"
          value={value ? parseISO(value) : new Date()}
          maximumDate={maximumDate}
          onClose={closePicker}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  button: { flex: 1, minHeight: 46, paddingLeft: 14, gap: spacing.sm },
})
