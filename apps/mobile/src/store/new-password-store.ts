import { create } from 'zustand'

/**
 * The password that awaits its emailed code. It is not a route param, because React Navigation
 * prints params in its warnings.
 */
export const useNewPasswordStore = create<{ newPassword?: string }>(() => ({}))

export function setNewPassword(newPassword: string | undefined): void {
  useNewPasswordStore.setState({ newPassword })
}
