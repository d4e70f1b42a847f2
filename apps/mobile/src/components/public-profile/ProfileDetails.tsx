import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ListGroup, Text } from '@/components/ui'
import type { PublicProfile } from '@/hooks/api/use-public-profile'
import { petText } from '@/i18n/pets'
import { publicProfileText } from '@/i18n/public-profile'
import { spacing } from '@/theme'

function listDetails(profile: PublicProfile): { label: string; value?: string | null }[] {
  const { ageMonths, sex } = profile
  const age = ageMonths === null ? null : petText.age(Math.floor(ageMonths / 12), ageMonths % 12)
  return [
    { label: publicProfileText.fromOwner, value: profile.lostReport?.description },
    { label: publicProfileText.temperament, value: profile.temperamentTags.join(', ') },
    { label: publicProfileText.temperamentNote, value: profile.temperamentNote },
    { label: petText.details.colour, value: profile.colour },
    { label: petText.details.estimatedAge, value: age },
    { label: petText.details.sex, value: sex && sex !== 'unknown' ? petText.sexes[sex] : null },
  ].filter(({ value }) => value)
}

export function ProfileDetails({ profile }: { profile: PublicProfile }): ReactNode {
  const details = listDetails(profile)
  if (details.length === 0) return null
  return (
    <ListGroup>
      {details.map(({ label, value }) => (
        <View key={label} accessible style={styles.row}>
          <Text variant="small" color="onSurfaceVariant">
            {label}
          </Text>
          <Text>{value}</Text>
        </View>
      ))}
    </ListGroup>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
