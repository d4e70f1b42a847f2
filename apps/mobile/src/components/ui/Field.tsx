import { useContext, useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '@/hooks/use-announcement'

import { RevealErrorContext } from './FormScrollView'
import { Text } from './Text'

export interface FieldProps {
  label?: string
  hint?: string
  error?: string
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const viewRef = useRef<View>(null)
  const revealError = useContext(RevealErrorContext)

  useAnnouncement(error)
  useEffect(() => {
    if (error && viewRef.current) revealError?.(viewRef.current)
  }, [error, revealError])

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error && (
        <Text role="alert" variant="small" color="error">
          {error}
        </Text>
      )}
      {!error && hint && (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ field: { gap: 6 } })
