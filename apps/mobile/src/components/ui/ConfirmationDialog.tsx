import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Dialog } from 'react-native-paper'

import { useModalBehavior } from '@/hooks/use-modal-behavior'
import { commonText } from '@/i18n/common'
import { useConfirmationStore, type Confirmation } from '@/store/confirmation-store'
import { radii, spacing } from '@/theme'

import { Button } from './Button'
import { Text } from './Text'

function OpenDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = commonText.cancel,
  isDestructive,
  onAnswer,
}: Confirmation): ReactNode {
  useModalBehavior(() => onAnswer(false))
  return (
    <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'filled'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="tonal" onPress={() => onAnswer(false)} />
      </ScrollView>
    </Dialog>
  )
}

/** Shows the dialog that `requestConfirmation` asks for. */
export function ConfirmationDialog(): ReactNode {
  const { confirmation } = useConfirmationStore()
  return confirmation && <OpenDialog {...confirmation} />
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radii.dialog,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  message: { marginBottom: spacing.md },
})
