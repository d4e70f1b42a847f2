import type { Page } from '@playwright/test'

/** Grants the camera permission, and replaces the loaded page's camera with a still image. */
export async function setCameraImage(page: Page, imageContent: Buffer) {
  await page.context().grantPermissions(['camera'])
  await page.evaluate(async base64 => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` })
    await image.decode()
    const { width, height } = image
    const canvas = Object.assign(document.createElement('canvas'), { width, height })
    // A canvas stream emits a frame only after a draw.
    setInterval(() => canvas.getContext('2d')!.drawImage(image, 0, 0), 100)
    navigator.mediaDevices.getUserMedia = () => Promise.resolve(canvas.captureStream())
  }, imageContent.toString('base64'))
}
