import type { ExpoConfig } from 'expo/config'
import { withGradleProperties } from 'expo/config-plugins'

const APP_IDENTIFIER = 'app.trotback.mobile'
// Android's default of 6 MB does not hold 30 full galleries beside the outbox.
const ASYNC_STORAGE_SIZE = { key: 'AsyncStorage_db_size_in_MB', value: '100' }

function withLargerAsyncStorage(baseConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(baseConfig, gradleConfig => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        item => item.type !== 'property' || item.key !== ASYNC_STORAGE_SIZE.key
      ),
      { type: 'property', ...ASYNC_STORAGE_SIZE },
    ]
    return gradleConfig
  })
}

export default withLargerAsyncStorage({
  name: 'Trotback',
  slug: 'trotback',
  scheme: 'trotback',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_IDENTIFIER, supportsTablet: true },
  android: { package: APP_IDENTIFIER, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Trotback uses the photos you choose for your pet’s profile and records.',
        cameraPermission: 'Trotback uses the camera to photograph your pet and to scan pet tags.',
        microphonePermission: false,
      },
    ],
    'expo-notifications',
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
})
