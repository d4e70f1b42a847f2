import type { FakeServices } from '@dev/fakes/services'
import { notifyManager } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { App } from '@/App'
import { useConfirmationStore } from '@/store/confirmation-store'
import { CREDENTIALS_KEY } from '@/store/session-store'
import { hideToast } from '@/store/toast-store'

const FRAME_MS = 20

// Timers run only inside advanceTime, so no state update escapes act().
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }))
notifyManager.setScheduler(queueMicrotask)

/** Runs due timers, and the requests and renders that follow from them. */
export async function advanceTime(durationMs = FRAME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS))
}

export async function renderSignedOutApp(services: FakeServices) {
  hideToast()
  useConfirmationStore.setState({ confirmation: null })
  render(<App services={services} />)
  await advanceTime()
}

export async function renderApp(services: FakeServices) {
  const credentials = { token: 'token', userId: services.http.tables.account.id }
  await services.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
  await renderSignedOutApp(services)
}

export async function restartApp(services: FakeServices) {
  screen.unmount()
  await renderSignedOutApp(services)
}

/** Runs an event from outside the app, such as a reconnect or a socket event. */
export async function triggerEvent(emitEvent: () => void) {
  act(() => void emitEvent())
  await advanceTime()
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name)
}

export async function fillField(label: string, text: string) {
  const input = screen.getAllByLabelText(label).find(element => 'onChangeText' in element.props)
  fireEvent.changeText(input!, text)
  await advanceTime()
}
