import type { ExpoConfig } from 'expo/config'
import { withGradleProperties } from 'expo/config-plugins'

const APP_IDENTIFIER = 'app.trotback.mobile'
const ICON_DIRECTORY = './assets/icons'
const PURPOSE_STRINGS = {
  camera: 'Trotback uses the camera to photograph your pet and to scan pet tags.',
  pickPhotos: 'Trotback uses the photos you choose for your pet’s profile and records.',
  savePhotos: 'Trotback adds your pet’s tag or poster to your photos when you tap Save.',
  location:
    'Trotback uses your location to show lost pets near you and, when you choose, to say where a pet was seen.',
}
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

/** Both systems verify app links over HTTPS only, so a development server has none. */
function listAppLinkHosts(apiUrl: string | undefined): string[] {
  return apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : []
}

const appLinkHosts = listAppLinkHosts(process.env.EXPO_PUBLIC_API_URL)

export default withLargerAsyncStorage({
  name: 'Trotback',
  slug: 'trotback',
  scheme: 'trotback',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ICON_DIRECTORY}/app.png`,
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    icon: { light: `${ICON_DIRECTORY}/app.png`, dark: `${ICON_DIRECTORY}/logo.png` },
    // Without webcredentials, iOS neither suggests nor saves a password.
    associatedDomains: appLinkHosts.flatMap(host => [`applinks:${host}`, `webcredentials:${host}`]),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/adaptive-foreground.png`,
      backgroundImage: `${ICON_DIRECTORY}/adaptive-background.png`,
      monochromeImage: `${ICON_DIRECTORY}/adaptive-foreground.png`,
    },
    intentFilters: appLinkHosts.map(host => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/t/' },
    })),
    // Libraries declare these. The system picker and add-only saving need no read access.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: PURPOSE_STRINGS.pickPhotos,
        cameraPermission: PURPOSE_STRINGS.camera,
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PURPOSE_STRINGS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PURPOSE_STRINGS.pickPhotos,
        savePhotosPermission: PURPOSE_STRINGS.savePhotos,
        granularPermissions: [],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSE_STRINGS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: `${ICON_DIRECTORY}/notification.png`, color: '#FF715B' }],
    [
      'expo-splash-screen',
      {
        image: `${ICON_DIRECTORY}/logo.png`,
        imageWidth: 180,
        backgroundColor: '#FFF9F0',
        dark: { image: `${ICON_DIRECTORY}/logo.png`, backgroundColor: '#0D1117' },
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
})
