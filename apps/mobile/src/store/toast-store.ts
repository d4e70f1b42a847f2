import { create } from 'zustand'

import { getErrorMessage } from '@/lib/api/errors'

interface Toast {
  tone: 'success' | 'warning' | 'error'
  message: string
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { tone, message } })
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error')
}

export function hideToast(): void {
  useToastStore.setState({ toast: null })
}
