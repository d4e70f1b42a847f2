import * as SplashScreen from 'expo-splash-screen'

import type { SplashScreenService } from '@/services/splash-screen'

/** Must run before the first render, which would otherwise hide the splash screen. */
export function createSplashScreenService(): SplashScreenService {
  void SplashScreen.preventAutoHideAsync()
  return { hideSplashScreen: () => SplashScreen.hide() }
}
