interface Point {
  x: number
  y: number
}

interface Size {
  width: number
  height: number
}

/** A scale around the frame's centre, followed by a translation. */
interface Zoom extends Point {
  scale: number
}

const MAX_SCALE = 5

export const IDENTITY_ZOOM: Zoom = { x: 0, y: 0, scale: 1 }

function clampValue(value: number, min: number, max: number): number {
  'worklet'
  return Math.min(Math.max(value, min), max)
}

/** Moves the content by `offset`, as far as it still covers `frame`. */
export function translateZoom({ x, y, scale }: Zoom, offset: Point, frame: Size): Zoom {
  'worklet'
  const maxX = (frame.width * (scale - 1)) / 2
  const maxY = (frame.height * (scale - 1)) / 2
  return {
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
    scale,
  }
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` fixed. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, frame: Size): Zoom {
  'worklet'
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE)
  const offsetRatio = 1 - scale / zoom.scale
  const offset = {
    x: (focalPoint.x - frame.width / 2 - zoom.x) * offsetRatio,
    y: (focalPoint.y - frame.height / 2 - zoom.y) * offsetRatio,
  }
  return translateZoom({ ...zoom, scale }, offset, frame)
}
