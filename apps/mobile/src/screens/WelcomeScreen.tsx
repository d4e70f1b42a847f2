import Info from 'lucide-react-native/icons/info'
import Megaphone from 'lucide-react-native/icons/megaphone'
import QrCode from 'lucide-react-native/icons/qr-code'
import ScanLine from 'lucide-react-native/icons/scan-line'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { WelcomeIllustration } from '@/components/auth/WelcomeIllustration'
import { SavedThreadList } from '@/components/found-pet/SavedThreadList'
import { Button, IconDisc, Notice, Screen, Text } from '@/components/ui'
import { authText } from '@/i18n/auth'
import { commonText } from '@/i18n/common'
import { foundPetText } from '@/i18n/found-pet'
import type { ScreenProps } from '@/navigation/types'
import { useSessionState } from '@/providers/SessionProvider'
import { layout, spacing } from '@/theme'

const BENEFITS = [
  { icon: QrCode, text: authText.benefits.tag },
  { icon: ShieldCheck, text: authText.benefits.privacy },
  { icon: Megaphone, text: authText.benefits.neighbours },
]
// In a shorter window, the buttons would cut the list off.
const MIN_HEIGHT_FOR_BENEFITS = 640

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { status } = useSessionState()
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <SavedThreadList />
        <WelcomeIllustration />
        <View>
          <Text role="heading" variant="display" align="center">
            {commonText.appName}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {authText.tagline}
          </Text>
        </View>
        {height >= MIN_HEIGHT_FOR_BENEFITS && (
          <View style={[layout.stack, styles.benefits]}>
            {BENEFITS.map(({ icon, text }) => (
              <View key={text} style={layout.row}>
                <IconDisc icon={icon} size={32} />
                <Text style={layout.shrink}>{text}</Text>
              </View>
            ))}
          </View>
        )}
      </ScrollView>
      <View style={[layout.stack, styles.actions, { paddingBottom: insets.bottom + spacing.lg }]}>
        {status === 'expired' && (
          <Notice icon={Info} tone="warning" message={authText.sessionExpired} />
        )}
        <Button
          label={authText.createAccount}
          onPress={() => navigation.navigate('RequestCode', { purpose: 'signUp' })}
        />
        <View style={layout.wrap}>
          <Button
            isCompact
            variant="outlined"
            label={authText.signIn}
            onPress={() => navigation.navigate('SignIn')}
            style={styles.secondaryAction}
          />
          <Button
            isCompact
            variant="tonal"
            icon={ScanLine}
            label={foundPetText.title}
            onPress={() => navigation.navigate('FoundPet')}
            style={styles.secondaryAction}
          />
        </View>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
  benefits: { alignSelf: 'center', maxWidth: '100%' },
  actions: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  secondaryAction: { flexGrow: 1, minWidth: '42%' },
})
