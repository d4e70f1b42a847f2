import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PetAvatar } from '@/components/pets/PetAvatar'
import { PetStatusPill } from '@/components/pets/PetStatusPill'
import { Text } from '@/components/ui'
import { inboxText } from '@/i18n/inbox'
import type { Pet } from '@/lib/api/types'
import { layout, spacing } from '@/theme'

/** `pet` is undefined until the list of pets has loaded. */
export function PetHeading({ name, pet }: { name: string; pet: Pet | undefined }): ReactNode {
  return (
    <View style={[layout.row, styles.heading]}>
      {pet && <PetAvatar pet={pet} />}
      <Text role="heading" variant="subtitle" style={layout.shrink}>
        {pet?.name ?? name}
      </Text>
      {pet?.status === 'lost' && <PetStatusPill status="lost" />}
    </View>
  )
}

export function HelpedHeading(): ReactNode {
  return (
    <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.heading}>
      {inboxText.helpedHeading}
    </Text>
  )
}

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.md } })
