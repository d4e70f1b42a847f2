import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'

import type {
  DatePickerOptions,
  DatePickerService,
  InlineDatePickerProps,
} from '@/services/date-picker'

function openAndroidPicker(
  mode: 'date' | 'time',
  value: Date,
  maximumDate?: Date
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    })
  })
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
export async function openDialog({
  mode,
  value,
  maximumDate,
}: DatePickerOptions): Promise<Date | null> {
  const date = await openAndroidPicker('date', value, maximumDate)
  return date && mode === 'datetime' ? openAndroidPicker('time', date) : date
}

export function InlinePicker({ onChange, ...options }: InlineDatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...options}
      display="spinner"
      onValueChange={(_event, date) => onChange(date)}
    />
  )
}

export const datePicker: DatePickerService =
  Platform.OS === 'android' ? { openDialog } : { InlinePicker }
