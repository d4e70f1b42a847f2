import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Clock from 'lucide-react-native/icons/clock'
import { useState, type ReactNode } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { LegalLinks } from '@/components/account/LegalLinks'
import { Card, Chip, FormTextField, Icon, ListRow, Text } from '@/components/ui'
import type { PublicProfile } from '@/hooks/api/use-public-profile'
import type { LocationSharing } from '@/hooks/use-location-sharing'
import { publicProfileText } from '@/i18n/public-profile'
import type { ContactFormValues } from '@/lib/finder/contact-form'
import { layout, spacing } from '@/theme'

import { LocationSwitch } from './LocationSwitch'
import { SenderFields } from './SenderFields'
import { SightingFields } from './SightingFields'

const contactText = publicProfileText.contact

interface ContactCardProps {
  profile: PublicProfile
  form: UseFormReturn<ContactFormValues>
  location: LocationSharing
}

export function ContactCard({ profile, form, location }: ContactCardProps): ReactNode {
  const { control } = form
  const body = useWatch({ control, name: 'body' })
  const [isSightingOpen, setIsSightingOpen] = useState(false)
  const sightingPreset = contactText.sawPet(profile.name)
  const presets = [contactText.havePet(profile.name), sightingPreset]
  const selectedPreset = presets.find(preset => body.startsWith(preset.body))

  /** Replaces the selected preset, and keeps what the user typed. */
  function selectPreset(preset: (typeof presets)[number]): void {
    const typedText = body.slice(selectedPreset?.body.length).trim()
    const nextBody = `${preset.body} ${typedText}`.trim()
    form.setValue('body', nextBody, { shouldDirty: true, shouldValidate: true })
    if (preset === sightingPreset && profile.lostReport) setIsSightingOpen(true)
  }

  return (
    <Card isElevated hasPadding={false} style={styles.card}>
      <View style={styles.section}>
        <Text role="heading" variant="title">
          {contactText.title}
        </Text>
        <View role="radiogroup" aria-label={contactText.presets} style={layout.wrap}>
          {presets.map(preset => (
            <Chip
              key={preset.label}
              role="radio"
              label={preset.label}
              isSelected={preset === selectedPreset}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </View>
        <FormTextField
          multiline
          control={control}
          name="body"
          label={contactText.body}
          placeholder={contactText.bodyPlaceholder}
        />
      </View>
      <LocationSwitch location={location} />
      {profile.lostReport && !isSightingOpen && (
        <ListRow
          icon={Clock}
          label={publicProfileText.sighting.expand}
          accessory={<Icon icon={ChevronDown} color="onSurfaceVariant" />}
          onPress={() => setIsSightingOpen(true)}
        />
      )}
      <View style={styles.section}>
        {isSightingOpen && <SightingFields control={control} />}
        <SenderFields control={control} />
        <View>
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {contactText.termsAgreement}
          </Text>
          <LegalLinks />
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg },
})
