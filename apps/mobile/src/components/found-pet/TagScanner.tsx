import CameraOff from 'lucide-react-native/icons/camera-off'
import QrCode from 'lucide-react-native/icons/qr-code'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { Button, Card, FormError, IconDisc, Notice, PermissionNotice, Text } from '@/components/ui'
import { useCameraPermission } from '@/hooks/use-camera-permission'
import { commonText } from '@/i18n/common'
import { foundPetText } from '@/i18n/found-pet'
import { extractLinkedCode } from '@/lib/tag-code'
import { useServices } from '@/providers/ServicesProvider'
import { layout } from '@/theme'

import { Viewfinder } from './Viewfinder'

const scannerText = foundPetText.scanner

function ScannerIntro({ onStart }: { onStart: () => void }): ReactNode {
  return (
    <Card style={layout.stack}>
      <View style={[layout.center, layout.tightStack]}>
        <IconDisc icon={QrCode} size={72} />
        <Text role="heading" variant="title" align="center">
          {scannerText.introTitle}
        </Text>
        <Text variant="small" color="onSurfaceVariant" align="center">
          {scannerText.introMessage}
        </Text>
      </View>
      <Button icon={ScanLine} label={scannerText.start} onPress={onStart} />
    </Card>
  )
}

export function TagScanner({ onScanTag }: { onScanTag: (code: string) => void }): ReactNode {
  const { haptics, http } = useServices()
  const { permission, requestPermission } = useCameraPermission()
  const [hasCameraFailed, setHasCameraFailed] = useState(false)
  const [isForeignCode, setIsForeignCode] = useState(false)

  function handleScan(text: string): void {
    const code = extractLinkedCode(text, http.baseUrl)
    setIsForeignCode(!code)
    if (!code) return
    haptics.playEffect('success')
    onScanTag(code)
  }

  if (permission === 'undetermined') return <ScannerIntro onStart={requestPermission} />
  if (permission === 'denied') return <PermissionNotice message={scannerText.permissionDenied} />
  if (hasCameraFailed)
    return (
      <View style={layout.tightStack}>
        <Notice role="alert" tone="warning" icon={CameraOff} message={scannerText.unavailable} />
        <Button
          isCompact
          variant="outlined"
          label={commonText.tryAgain}
          onPress={() => setHasCameraFailed(false)}
        />
      </View>
    )
  return (
    <View style={layout.tightStack}>
      <Viewfinder onScan={handleScan} onError={() => setHasCameraFailed(true)} />
      <FormError message={isForeignCode ? scannerText.foreignCode : undefined} />
    </View>
  )
}
