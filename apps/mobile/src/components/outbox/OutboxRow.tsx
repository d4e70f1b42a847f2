import { useMutation } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail'
import { Button, Card, IconButton, IconDisc, Text } from '@/components/ui'
import { useIsOnline } from '@/hooks/use-connectivity'
import { outboxText } from '@/i18n/outbox'
import { getHandler } from '@/lib/outbox/operations'
import type { OutboxEntry } from '@/lib/outbox/types'
import { discardWithAttachments } from '@/lib/vet/unused-attachments'
import { useSession } from '@/providers/SessionProvider'
import { requestConfirmation } from '@/store/confirmation-store'
import { showErrorToast } from '@/store/toast-store'
import { layout, radii, spacing } from '@/theme'

const PICTURE_SIZE = 48

interface OutboxRowProps {
  entry: OutboxEntry
  /** Undefined for a pet that is being deleted or was never created: the description names it. */
  petName: string | undefined
}

export function OutboxRow({ entry, petName }: OutboxRowProps): ReactNode {
  const { outbox } = useSession()
  const retry = useMutation({
    mutationFn: (retriedEntry: OutboxEntry) => outbox.retryEntry(retriedEntry),
    onError: showErrorToast,
  })
  const { operation, rejection } = entry
  // Offline, a failed attempt is expected and the change is simply waiting.
  const failure = useIsOnline() ? entry.failure : undefined
  const description = getHandler(operation).describeOperation(operation)
  const isUpload = operation.type === 'uploadPhoto'
  // A rejected upload keeps its file, and can succeed once the gallery has room.
  const canRetry = rejection ? isUpload : failure !== undefined

  async function confirmDiscard(): Promise<void> {
    const dialog = outboxText.discardDialog(description, outbox.listDependentEntries(entry).length)
    if (await requestConfirmation(dialog)) discardEntry()
  }

  function discardEntry(): void {
    discardWithAttachments(outbox, entry.sequence).catch(showErrorToast)
  }

  return (
    <Card style={[layout.stack, styles.card]}>
      <View style={layout.row}>
        {isUpload ? (
          <PhotoThumbnail photoId={operation.photoId} style={styles.thumbnail} />
        ) : (
          <IconDisc
            icon={rejection ? CircleAlert : Clock}
            tone={rejection ? 'error' : 'warning'}
            size={PICTURE_SIZE}
          />
        )}
        <View accessible style={layout.fill}>
          {petName && (
            <Text variant="caption" weight="semibold" color="onSurfaceVariant">
              {petName}
            </Text>
          )}
          <Text variant="subtitle">{description}</Text>
          <Text variant="small" color={rejection ? 'error' : 'onSurfaceVariant'}>
            {rejection ?? outboxText.statuses[failure?.cause ?? 'waiting']}
          </Text>
        </View>
        {!rejection && !failure && (
          <IconButton
            icon={Trash}
            label={outboxText.discardChange(description)}
            onPress={() => void confirmDiscard()}
          />
        )}
      </View>
      {canRetry && (
        <View style={layout.wrap}>
          <Button
            isCompact
            variant="tonal"
            label={outboxText.retry}
            // The list recycles this row, and its mutation, for other entries.
            isLoading={retry.isPending && retry.variables.sequence === entry.sequence}
            onPress={() => retry.mutate(entry)}
            style={styles.action}
          />
          <Button
            isCompact
            variant="dangerOutlined"
            label={outboxText.discard}
            onPress={() => void confirmDiscard()}
            style={styles.action}
          />
        </View>
      )}
      {rejection && !canRetry && (
        <Button isCompact variant="tonal" label={outboxText.dismiss} onPress={discardEntry} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, padding: spacing.md },
  thumbnail: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.control },
  action: { flexGrow: 1 },
})
