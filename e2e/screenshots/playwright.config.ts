import baseConfig from '../../playwright.config'

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]

export default {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  projects: VIEWPORTS.flatMap(viewport =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport },
    }))
  ),
}
