import type {
  NetworkService,
  RealtimeListeners,
  RealtimeService,
  Unsubscribe,
} from '@/services/http'

import type { InMemoryApi } from './in-memory-api'

export class FakeNetwork implements NetworkService {
  private readonly listeners = new Set<(isOnline: boolean) => void>()

  constructor(private readonly api: InMemoryApi) {}

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener)
    listener(this.api.isReachable)
    return () => this.listeners.delete(listener)
  }

  setOnline(isOnline: boolean): void {
    this.api.isReachable = isOnline
    for (const listener of this.listeners) listener(isOnline)
  }
}

export class FakeRealtime implements RealtimeService {
  private readonly connections = new Set<RealtimeListeners>()

  connect(_token: string, listeners: RealtimeListeners): Unsubscribe {
    this.connections.add(listeners)
    listeners.onConnectionChange(true)
    return () => this.connections.delete(listeners)
  }

  emitEvent(eventName: string): void {
    for (const { onEvent } of this.connections) onEvent(eventName)
  }
}
