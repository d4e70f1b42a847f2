import { io } from 'socket.io-client'

import type { RealtimeService } from '@/services/http'

export const RESTART_INTERVAL_MS = 30_000

export function createRealtimeService(baseUrl: string): RealtimeService {
  return {
    connect: (token, { onEvent, onConnectionChange }) => {
      const socket = io(baseUrl, { transports: ['websocket'], auth: { token }, forceNew: true })
      socket.on('connect', () => onConnectionChange(true))
      socket.on('disconnect', () => onConnectionChange(false))
      socket.onAny((eventName: string) => onEvent(eventName))
      // Socket.IO retries a lost transport, but not a server's disconnect or a failed handshake.
      const intervalId = setInterval(() => {
        if (!socket.connected) socket.disconnect().connect()
      }, RESTART_INTERVAL_MS)
      return () => {
        clearInterval(intervalId)
        socket.disconnect()
      }
    },
  }
}
