import type { ComponentType } from 'react'

export interface DatePickerOptions {
  mode: 'date' | 'datetime'
  value: Date
  maximumDate?: Date
}

export interface InlineDatePickerProps extends DatePickerOptions {
  onChange: (value: Date) => void
}

/** A platform offers either a dialog of its own or a control that the app presents. */
export type DatePickerService =
  | { openDialog: (options: DatePickerOptions) => Promise<Date | null> }
  | { InlinePicker: ComponentType<InlineDatePickerProps> }
