import { format } from 'date-fns/format'
import Clock from 'lucide-react-native/icons/clock'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { FieldButton } from '@/components/places/FieldButton'
import { DatePickerModal, Field, Icon, IconButton, Text } from '@/components/ui'
import { lostReportText } from '@/i18n/lost-reports'
import { layout, spacing } from '@/theme'

interface LastSeenFieldProps {
  label: string
  /** Null stands for "just now". */
  value: Date | null
  error?: string
  onChange: (value: Date | null) => void
}

export function LastSeenField({ label, value, error, onChange }: LastSeenFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const valueText = value ? format(value, 'd MMM, HH:mm') : lostReportText.justNow

  function closePicker(date: Date | null): void {
    setIsPickerOpen(false)
    if (date) onChange(date)
  }

  return (
    <Field label={label} error={error}>
      <View style={[layout.row, styles.row]}>
        <View style={layout.fill}>
          <FieldButton
            aria-label={`${label}: ${valueText}`}
            borderColor={error ? 'error' : 'outline'}
            onPress={() => setIsPickerOpen(true)}
          >
            <Icon icon={Clock} />
            <Text style={layout.fill}>{valueText}</Text>
            <Text variant="label" color="primary">
              {lostReportText.change}
            </Text>
          </FieldButton>
        </View>
        {value && (
          <IconButton
            icon={RotateCcw}
            label={lostReportText.resetTime}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePickerModal
          title={label}
          mode="datetime"
          value={value ?? new Date()}
          maximumDate={new Date()}
          onClose={closePicker}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
})
