import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { datePicker, InlinePicker, openDialog } from '../date-picker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))

const INITIAL_DATE = new Date(2024, 0, 1, 12, 0)
const PICKED_DATE = new Date(2024, 2, 1, 12, 0)
const openNativeDialog = jest.mocked(DateTimePickerAndroid.open)

function confirmNextDialog(getPickedDate: (shownDate: Date) => Date) {
  openNativeDialog.mockImplementationOnce(({ value, onValueChange }) =>
    onValueChange?.({} as never, getPickedDate(value))
  )
}

function dismissNextDialog() {
  openNativeDialog.mockImplementationOnce(({ onDismiss }) => onDismiss?.())
}

test('Android gets the dialog and iOS the inline picker', () => {
  expect(datePicker).toEqual(Platform.OS === 'android' ? { openDialog } : { InlinePicker })
})

describe('the dialog', () => {
  test('resolves to the picked date', async () => {
    confirmNextDialog(() => PICKED_DATE)

    expect(await openDialog({ mode: 'date', value: INITIAL_DATE })).toEqual(PICKED_DATE)
  })

  test('applies the picked time to the picked date', async () => {
    confirmNextDialog(() => PICKED_DATE)
    confirmNextDialog(shownDate => new Date(new Date(shownDate).setHours(9, 30)))

    const date = await openDialog({ mode: 'datetime', value: INITIAL_DATE })

    expect(date).toEqual(new Date(2024, 2, 1, 9, 30))
  })

  test('resolves to null if the date is dismissed', async () => {
    dismissNextDialog()

    expect(await openDialog({ mode: 'datetime', value: INITIAL_DATE })).toBeNull()
  })

  test('resolves to null if the time is dismissed', async () => {
    confirmNextDialog(() => PICKED_DATE)
    dismissNextDialog()

    expect(await openDialog({ mode: 'datetime', value: INITIAL_DATE })).toBeNull()
  })

  test('rejects if it cannot open', async () => {
    openNativeDialog.mockImplementationOnce(({ onError }) => onError?.(new Error('No activity')))

    await expect(openDialog({ mode: 'date', value: INITIAL_DATE })).rejects.toThrow('No activity')
  })
})

test('the inline picker reports the picked date', () => {
  const dates: Date[] = []
  render(<InlinePicker mode="date" value={INITIAL_DATE} onChange={date => dates.push(date)} />)

  fireEvent(screen.root, 'valueChange', {}, PICKED_DATE)

  expect(dates).toEqual([PICKED_DATE])
})
