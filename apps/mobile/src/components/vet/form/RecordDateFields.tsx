import type { ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'
import { View } from 'react-native'

import { Chip, DateField, Field } from '@/components/ui'
import { vetText } from '@/i18n/vet'
import { addToCalendarDate } from '@/lib/dates'
import type { RecordFormValues } from '@/lib/vet/record-form'
import { layout } from '@/theme'

const SHORTCUT_MONTH_COUNTS = [1, 3, 12] as const

export function RecordDateFields({ control }: { control: Control<RecordFormValues> }): ReactNode {
  const date = useController({ control, name: 'date' })
  const nextDue = useController({ control, name: 'nextDue' })

  return (
    <>
      <DateField
        label={vetText.fields.date}
        value={date.field.value}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <View style={layout.tightStack}>
        <DateField
          label={vetText.fields.nextDue}
          value={nextDue.field.value}
          error={nextDue.fieldState.error?.message}
          onChange={nextDue.field.onChange}
          onClear={() => nextDue.field.onChange(null)}
        />
        <Field hint={vetText.nextDueHint}>
          <View style={layout.wrap}>
            {SHORTCUT_MONTH_COUNTS.map(months => {
              const shortcutDate = addToCalendarDate(date.field.value, { months })
              return (
                <Chip
                  key={months}
                  label={vetText.dueShortcuts[months]}
                  onPress={() => nextDue.field.onChange(shortcutDate)}
                />
              )
            })}
          </View>
        </Field>
      </View>
    </>
  )
}
