import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import type { ReactNode } from 'react'

import type { DatePickerService, InlineDatePickerProps } from '@/services/date-picker'
import { fontFamilies, radii, spacing, useAppTheme } from '@/theme'

function InlinePicker({ mode, value, onChange }: InlineDatePickerProps): ReactNode {
  const { colors, dark } = useAppTheme()
  return (
    <input
      aria-label="Date picker"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={format(value, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm")}
      onChange={event => event.target.value && onChange(parseISO(event.target.value))}
      style={{
        alignSelf: 'stretch',
        padding: spacing.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: radii.control,
        background: colors.surface,
        color: colors.onSurface,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${fontFamilies.regular}`,
      }}
    />
  )
}

export const datePicker: DatePickerService = { InlinePicker }
