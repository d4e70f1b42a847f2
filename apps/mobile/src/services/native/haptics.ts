import * as Haptics from 'expo-haptics'

import type { HapticEffect, HapticsService } from '@/services/device'

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
}

export const haptics: HapticsService = {
  // The call rejects on a device without a vibration motor.
  playEffect: effect => void EFFECTS[effect]().catch(() => undefined),
}
