/** Colours that are the same in both themes. */
export const fixedColors = {
  brand: '#FF715B',
  onBrand: '#1F2933',
  offline: '#FFA726',
  gradient: ['#F47B74', '#EF6C22'],
  white: '#FFFFFF',
  black: '#000000',
  photoScrim: 'rgba(0, 0, 0, 0.6)',
} as const

export const lightColors = {
  background: '#FFF9F0',
  surface: '#FFFFFF',
  surfaceVariant: '#FFF2E1',
  onSurface: '#1F2933',
  onSurfaceVariant: '#69707E',
  brand: fixedColors.brand,
  onBrand: fixedColors.onBrand,
  onPhoto: fixedColors.white,
  primary: '#C63C2A',
  primaryContainer: '#FFEDEA',
  outline: '#919191',
  outlineVariant: '#EFE6DA',
  error: '#D1212B',
  onError: '#FFFFFF',
  errorContainer: '#FDE8E8',
  success: '#008037',
  successContainer: '#E3F8EB',
  warning: '#9D6302',
  warningContainer: '#FEF3E0',
}

export const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#0D1117',
  surface: '#161B22',
  surfaceVariant: '#21262D',
  onSurface: '#F0F6FC',
  onSurfaceVariant: '#8B949E',
  primary: '#FF715B',
  primaryContainer: '#332629',
  outline: '#60676E',
  outlineVariant: '#30363D',
  error: '#F9524A',
  onError: '#0D1117',
  errorContainer: '#322227',
  success: '#3FB950',
  successContainer: '#1B2F28',
  warning: '#D29922',
  warningContainer: '#2E2B22',
}

export type ColorName = keyof typeof lightColors

/** A foreground colour that has a matching `<tone>Container` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'error'
