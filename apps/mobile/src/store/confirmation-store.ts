import { create } from 'zustand'

interface ConfirmationText {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
}

export interface Confirmation extends ConfirmationText {
  isDestructive: boolean
  onAnswer: (isConfirmed: boolean) => void
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}))

export function cancelConfirmation(): void {
  useConfirmationStore.getState().confirmation?.onAnswer(false)
}

/** Shows a dialog, and resolves to true if the user confirms. */
export function requestConfirmation(
  text: ConfirmationText,
  { isDestructive = true } = {}
): Promise<boolean> {
  cancelConfirmation()
  return new Promise(resolve => {
    function onAnswer(isConfirmed: boolean): void {
      useConfirmationStore.setState({ confirmation: null })
      resolve(isConfirmed)
    }
    useConfirmationStore.setState({ confirmation: { ...text, isDestructive, onAnswer } })
  })
}
