import { useIsFocused } from '@react-navigation/native'
import Flashlight from 'lucide-react-native/icons/flashlight'
import Scan from 'lucide-react-native/icons/scan'
import { useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Icon, IconButton, Text } from '@/components/ui'
import { useIsForeground } from '@/hooks/use-connectivity'
import { foundPetText } from '@/i18n/found-pet'
import { useServices } from '@/providers/ServicesProvider'
import type { CameraPreviewProps } from '@/services/scanner'
import { fixedColors, layout, radii, spacing } from '@/theme'

// Leaves the code field on the first screen of a small phone.
const WINDOW_HEIGHT_FRACTION = 0.42

export function Viewfinder(handlers: Omit<CameraPreviewProps, 'isTorchOn'>): ReactNode {
  const { scanner } = useServices()
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const [isTorchOn, setIsTorchOn] = useState(false)
  const isCameraOn = isFocused && isForeground
  if (isTorchOn && !isCameraOn) setIsTorchOn(false)

  return (
    <View style={[layout.center, styles.frame, { height }]}>
      {isCameraOn && <scanner.CameraPreview isTorchOn={isTorchOn} {...handlers} />}
      <Icon icon={Scan} color="onPhoto" size={height * 0.7} strokeWidth={0.4} />
      <View style={styles.torchButton}>
        <IconButton
          icon={Flashlight}
          variant={isTorchOn ? 'filled' : 'onPhoto'}
          label={isTorchOn ? foundPetText.scanner.torchOff : foundPetText.scanner.torchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View style={styles.instruction}>
        <Text variant="label" color="onPhoto" align="center">
          {foundPetText.scanner.instruction}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: fixedColors.black },
  torchButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  instruction: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.sm,
    backgroundColor: fixedColors.photoScrim,
  },
})
