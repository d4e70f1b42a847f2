import { renderHook } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { useModalBehavior } from '../use-modal-behavior'

const addEventListener = jest.spyOn(BackHandler, 'addEventListener')

/** Android calls the newest listener first. */
function pressBackButton() {
  const [, listener] = addEventListener.mock.lastCall!
  listener({} as never)
}

test('the back button closes the top modal after a covered one has rendered again', () => {
  const closedModals: string[] = []
  const sheet = renderHook(() => useModalBehavior(() => closedModals.push('sheet')))
  renderHook(() => useModalBehavior(() => closedModals.push('dialog')))
  sheet.rerender({})

  pressBackButton()

  expect(closedModals).toEqual(['dialog'])
})
