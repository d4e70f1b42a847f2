import Eye from 'lucide-react-native/icons/eye'
import QrCodeIcon from 'lucide-react-native/icons/qr-code'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EmptyState, ListGroup, ListRow, Notice } from '@/components/ui'
import { useRegenerateTag } from '@/hooks/api/use-pets'
import { tagText } from '@/i18n/tags'
import type { Pet } from '@/lib/api/types'
import { useServices } from '@/providers/ServicesProvider'
import { requestConfirmation } from '@/store/confirmation-store'
import { showErrorToast, showToast } from '@/store/toast-store'
import { layout, spacing } from '@/theme'

import { TagActions } from './TagActions'
import { TagCard } from './TagCard'

export function QrTab({ pet }: { pet: Pet }): ReactNode {
  const { links } = useServices()
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg
  const regenerateTag = useRegenerateTag(pet.id)
  const { tag } = pet

  async function confirmRegeneration(): Promise<void> {
    if (!(await requestConfirmation(tagText.regenerateDialog(pet.name, pet.status === 'lost'))))
      return
    await regenerateTag.mutateAsync()
    showToast(tagText.regenerated)
  }

  if (!tag)
    return (
      <EmptyState
        icon={QrCodeIcon}
        title={tagText.pendingTitle}
        message={tagText.pendingMessage(pet.name)}
      />
    )
  return (
    <ScrollView contentContainerStyle={[layout.screenPadding, layout.stack, { paddingBottom }]}>
      <TagCard petName={pet.name} tag={tag} />
      <TagActions pet={pet} tag={tag} />
      <Notice tone="success" icon={ShieldCheck} message={tagText.privacyNotice} />
      <ListGroup>
        <ListRow
          icon={Eye}
          label={tagText.preview}
          onPress={() => void links.openInBrowser(`${tag.url}?preview=1`).catch(showErrorToast)}
        />
        <ListRow
          icon={RefreshCw}
          label={tagText.regenerate}
          isLoading={regenerateTag.isPending}
          onPress={() => void confirmRegeneration().catch(showErrorToast)}
        />
      </ListGroup>
    </ScrollView>
  )
}
