import { useEffect, useRef, useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { commonText } from '@/i18n/common'
import { useServices } from '@/providers/ServicesProvider'
import type { DatePickerOptions } from '@/services/date-picker'
import { showErrorToast } from '@/store/toast-store'
import { layout } from '@/theme'

import { BottomSheet } from './BottomSheet'
import { Button } from './Button'

interface DatePickerModalProps extends DatePickerOptions {
  title: string
  /** Receives null if the user cancels. */
  onClose: (value: Date | null) => void
}

/** Opens the platform's picker when it mounts. */
export function DatePickerModal({ title, onClose, ...options }: DatePickerModalProps): ReactNode {
  const { datePicker } = useServices()
  const [value, setValue] = useState(options.value)
  const initialProps = useRef({ options, onClose })

  useEffect(() => {
    if (!('openDialog' in datePicker)) return
    const { options, onClose } = initialProps.current
    datePicker.openDialog(options).then(onClose, (error: unknown) => {
      showErrorToast(error)
      onClose(null)
    })
  }, [datePicker])

  if ('openDialog' in datePicker) return null
  return (
    <BottomSheet title={title} onClose={() => onClose(null)}>
      <View style={layout.center}>
        <datePicker.InlinePicker {...options} value={value} onChange={setValue} />
      </View>
      <Button label={commonText.done} onPress={() => onClose(value)} />
    </BottomSheet>
  )
}
