import baseConfig from '../../playwright.config'

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } }
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } }
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } }

function createProject(name: string, { viewport, insets }: typeof PHONE, hasLargeText = false) {
  const colorScheme = name.startsWith('dark') ? 'dark' : 'light'
  return { name, use: { colorScheme, viewport }, metadata: { insets, hasLargeText } }
}

export default {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  projects: [
    createProject('light-390', PHONE),
    createProject('dark-390', PHONE),
    createProject('light-320', SMALL_PHONE),
    createProject('dark-320', SMALL_PHONE),
    createProject('large-text', PHONE, true),
    createProject('tablet', TABLET),
  ],
}
