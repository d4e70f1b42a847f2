import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button, EmptyState, ErrorState } from '@/components/ui'
import { spacing } from '@/theme'

interface TabEmptyStateProps extends ComponentProps<typeof EmptyState> {
  /** Set if the list is empty because it failed to load. */
  error: Error | null
  onRetry: () => unknown
  /** Stays available after an error, since additions are queued. */
  addButton: ComponentProps<typeof Button>
}

export function TabEmptyState({
  error,
  onRetry,
  addButton,
  ...emptyState
}: TabEmptyStateProps): ReactNode {
  if (!error) {
    return (
      <EmptyState {...emptyState}>
        <Button {...addButton} />
      </EmptyState>
    )
  }
  return (
    <>
      <ErrorState error={error} onRetry={onRetry} />
      <Button {...addButton} variant="text" style={styles.secondaryAction} />
    </>
  )
}

const styles = StyleSheet.create({
  secondaryAction: { alignSelf: 'center', marginTop: -spacing.lg },
})
