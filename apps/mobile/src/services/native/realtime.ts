import { io } from 'socket.io-client'

import type { RealtimeService } from '@/services/http'

export function createRealtimeService(baseUrl: string): RealtimeService {
  return {
    connect: (token, { onEvent, onConnectionChange }) => {
      const socket = io(baseUrl, { transports: ['websocket'], auth: { token }, forceNew: true })
      socket.on('connect', () => onConnectionChange(true))
      socket.on('disconnect', () => onConnectionChange(false))
      socket.onAny((eventName: string) => onEvent(eventName))
      return () => socket.disconnect()
    },
  }
}
