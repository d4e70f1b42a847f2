import Constants from 'expo-constants'

export function getApiBaseUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL
  if (configuredUrl) return configuredUrl.replace(/\/$/, '')

  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0]
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built')
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8000}`
}
