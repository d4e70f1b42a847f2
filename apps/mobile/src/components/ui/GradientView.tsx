import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient'
import type { ReactNode } from 'react'

import { fixedColors } from '@/theme'

/** A 135° gradient, in the brand's colours by default. */
export function GradientView(props: Partial<LinearGradientProps>): ReactNode {
  return <LinearGradient colors={fixedColors.gradient} start={[0, 0]} end={[1, 1]} {...props} />
}
