import type { ComponentType } from 'react'

import type { PermissionStatus } from './permissions'

export interface CameraPreviewProps {
  isTorchOn: boolean
  /** Receives the text of a QR code, repeatedly for as long as the code is in view. */
  onScan: (text: string) => void
  /** Called if the camera does not start. */
  onError: () => void
}

export interface ScannerService {
  getPermission: () => Promise<PermissionStatus>
  requestPermission: () => Promise<PermissionStatus>
  /** Fills its parent. The camera is on for as long as it is mounted. */
  CameraPreview: ComponentType<CameraPreviewProps>
}
