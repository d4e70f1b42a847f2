import { useEffect } from 'react'

import type { CameraPreviewProps, ScannerService } from '@/services/scanner'

import { FakePermission } from './permissions'

function createCameraPreview(scanner: FakeScanner): ScannerService['CameraPreview'] {
  return function CameraPreview(props) {
    useEffect(() => {
      scanner.camera = props
      return () => {
        scanner.camera = null
      }
    })
    return null
  }
}

export class FakeScanner extends FakePermission implements ScannerService {
  /** The props of the mounted preview. Null while the camera is off. */
  camera: CameraPreviewProps | null = null

  CameraPreview = createCameraPreview(this)
}
