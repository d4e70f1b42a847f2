import { Camera, CameraView } from 'expo-camera'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { CameraPreviewProps, ScannerService } from '@/services/scanner'

import { getPermissionStatus } from './permissions'

function CameraPreview({ isTorchOn, onScan, onError }: CameraPreviewProps): ReactNode {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  )
}

export const scanner: ScannerService = {
  getPermission: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  CameraPreview,
}
