export interface SplashScreenService {
  hideSplashScreen: () => void
}
