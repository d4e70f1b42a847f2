declare module '*.jpg' {
  const assetId: number
  export default assetId
}

declare namespace NodeJS {
  interface ProcessEnv {
    EAS_PROJECT_ID?: string
    EXPO_PUBLIC_API_URL?: string
    EXPO_PUBLIC_DEV_API_PORT?: string
    GOOGLE_SERVICES_FILE?: string
  }
}
