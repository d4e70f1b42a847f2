import { fireEvent, render, screen } from '@testing-library/react-native'
import { Camera } from 'expo-camera'

import type { CameraPreviewProps } from '@/services/scanner'

import { scanner } from '../scanner'

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}))

function renderPreview(props: Partial<CameraPreviewProps>) {
  render(
    <scanner.CameraPreview isTorchOn={false} onScan={jest.fn()} onError={jest.fn()} {...props} />
  )
}

test('a permanent refusal is denied', async () => {
  const response = { granted: false, canAskAgain: false }
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response as never)

  expect(await scanner.requestPermission()).toBe('denied')
})

test('a scanned code is passed on as text', () => {
  const onScan = jest.fn()
  renderPreview({ onScan })

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'trotback://t/7K3MQ9XW01' })

  expect(onScan).toHaveBeenCalledWith('trotback://t/7K3MQ9XW01')
})

test('a mount error is reported', () => {
  const onError = jest.fn()
  renderPreview({ onError })

  fireEvent(screen.root, 'mountError', { message: 'Camera is in use' })

  expect(onError).toHaveBeenCalled()
})

test('isTorchOn enables the torch', () => {
  renderPreview({ isTorchOn: true })

  expect(screen.root).toHaveProp('enableTorch', true)
})
