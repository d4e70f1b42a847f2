import { io } from 'socket.io-client'

import { createRealtimeService, RESTART_INTERVAL_MS } from '../realtime'

jest.mock('socket.io-client', () => ({ io: jest.fn() }))

const BASE_URL = 'https://trotback.example'

/** Like a real socket after the server's disconnect, it never reconnects by itself. */
class FakeSocket {
  connected = false
  listeners: Record<string, () => void> = {}
  emitServerEvent?: (eventName: string) => void

  on(eventName: string, listener: () => void) {
    this.listeners[eventName] = listener
  }

  onAny(listener: (eventName: string) => void) {
    this.emitServerEvent = listener
  }

  connect() {
    this.connected = true
    this.listeners.connect?.()
  }

  disconnect() {
    if (this.connected) this.listeners.disconnect?.()
    this.connected = false
    return this
  }
}

function openConnection() {
  const socket = new FakeSocket()
  jest.mocked(io).mockReturnValue(socket as never)
  const eventNames: string[] = []
  const connectionStates: boolean[] = []
  const unsubscribe = createRealtimeService(BASE_URL).connect('token', {
    onEvent: eventName => eventNames.push(eventName),
    onConnectionChange: isConnected => connectionStates.push(isConnected),
  })
  socket.connect()
  return { socket, eventNames, connectionStates, unsubscribe }
}

beforeEach(() => jest.useFakeTimers())

test('the token is sent in a WebSocket handshake', () => {
  openConnection()

  expect(io).toHaveBeenLastCalledWith(
    BASE_URL,
    expect.objectContaining({ transports: ['websocket'], auth: { token: 'token' } })
  )
})

test('a server event reaches the listener', () => {
  const { socket, eventNames } = openConnection()

  socket.emitServerEvent?.('thread_changed')

  expect(eventNames).toEqual(['thread_changed'])
})

test('a socket that the server closed reconnects', () => {
  const { socket, connectionStates } = openConnection()

  socket.disconnect()
  jest.advanceTimersByTime(RESTART_INTERVAL_MS)

  expect(connectionStates).toEqual([true, false, true])
})

test('a connected socket is not restarted', () => {
  const { connectionStates } = openConnection()

  jest.advanceTimersByTime(RESTART_INTERVAL_MS)

  expect(connectionStates).toEqual([true])
})

test('the socket stays closed after unsubscribing', () => {
  const { socket, unsubscribe } = openConnection()

  unsubscribe()
  jest.advanceTimersByTime(RESTART_INTERVAL_MS)

  expect(socket.connected).toBe(false)
})
