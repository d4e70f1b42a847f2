import { Image } from 'expo-image'
import PawPrint from 'lucide-react-native/icons/paw-print'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Card, GradientView, Icon, Text } from '@/components/ui'
import { authText } from '@/i18n/auth'
import { layout, radii, spacing, useAppTheme } from '@/theme'

import birdPhoto from '../../../assets/welcome/bird.jpg'
import catPhoto from '../../../assets/welcome/cat.jpg'
import dogPhoto from '../../../assets/welcome/dog.jpg'

export function WelcomeIllustration(): ReactNode {
  const { colors } = useAppTheme()
  const photoHeight = Math.min(useWindowDimensions().height * 0.3, 280)
  const sideSize = { height: photoHeight * 0.82, width: photoHeight * 0.6 }
  const centerStyle = {
    height: photoHeight,
    width: photoHeight * 0.82,
    backgroundColor: colors.surface,
  }

  return (
    <View aria-hidden style={layout.center}>
      <View style={styles.photos}>
        <Image source={catPhoto} style={[styles.photo, styles.leftPhoto, sideSize]} />
        <View style={[styles.centerFrame, centerStyle]}>
          <Image source={dogPhoto} style={[styles.photo, layout.fill]} />
        </View>
        <Image source={birdPhoto} style={[styles.photo, styles.rightPhoto, sideSize]} />
      </View>
      <Card isElevated style={[layout.row, styles.notification]}>
        <GradientView style={[layout.center, styles.disc]}>
          <Icon icon={PawPrint} color="onPhoto" />
        </GradientView>
        <View>
          <Text variant="label" allowFontScaling={false}>
            {authText.illustrationTitle}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" allowFontScaling={false}>
            {authText.illustrationQuote}
          </Text>
        </View>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', alignItems: 'center' },
  photo: { borderRadius: radii.sheet },
  leftPhoto: { marginRight: -72, transform: [{ rotate: '-8deg' }] },
  rightPhoto: { marginLeft: -72, transform: [{ rotate: '8deg' }] },
  centerFrame: { zIndex: 1, padding: spacing.xs, borderRadius: radii.dialog },
  notification: {
    zIndex: 2,
    marginTop: -spacing.lg,
    paddingVertical: 10,
    paddingRight: spacing.xl,
  },
  disc: { width: 40, height: 40, borderRadius: radii.full },
})
