import decodeImage from 'jsqr'
import { useEffect, useRef, type ReactNode } from 'react'

import type { PermissionStatus } from '@/services/permissions'
import type { CameraPreviewProps, ScannerService } from '@/services/scanner'

const DECODE_INTERVAL_MS = 250
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const

async function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } })
}

function closeCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop()
}

function decodeFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video
  const context = width > 0 && new OffscreenCanvas(width, height).getContext('2d')
  if (!context) return undefined
  context.drawImage(video, 0, 0)
  return decodeImage(context.getImageData(0, 0, width, height).data, width, height)?.data
}

/** Ignores `isTorchOn`: a webcam has no torch. */
function CameraPreview(props: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null)
  const propsRef = useRef(props)
  useEffect(() => {
    propsRef.current = props
  })

  useEffect(() => {
    const video = videoRef.current!
    const streamRequest = openCamera()
    streamRequest.then(
      stream => (video.srcObject = stream),
      () => propsRef.current.onError()
    )
    const intervalId = setInterval(() => {
      const text = decodeFrame(video)
      if (text) propsRef.current.onScan(text)
    }, DECODE_INTERVAL_MS)
    return () => {
      clearInterval(intervalId)
      streamRequest.then(closeCamera, () => undefined)
    }
  }, [])

  return <video ref={videoRef} autoPlay muted playsInline style={VIDEO_STYLE} />
}

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'camera' })
  return state === 'prompt' ? 'undetermined' : state
}

export const scanner: ScannerService = {
  getPermission,
  requestPermission: async () => {
    // A browser shows its prompt only for a stream request.
    await openCamera().then(closeCamera, () => undefined)
    return getPermission()
  },
  CameraPreview,
}
