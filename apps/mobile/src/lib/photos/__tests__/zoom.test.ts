import { IDENTITY_ZOOM, scaleZoom, translateZoom } from '../zoom'

const FRAME = { width: 400, height: 800 }

test('zooming on a corner keeps that corner fixed', () => {
  expect(scaleZoom(IDENTITY_ZOOM, 2, { x: 0, y: 0 }, FRAME)).toEqual({ x: 200, y: 400, scale: 2 })
})

test.each([
  [0.5, 1],
  [50, 5],
])('a factor of %d gives the scale %d', (factor, expectedScale) => {
  expect(scaleZoom(IDENTITY_ZOOM, factor, { x: 0, y: 0 }, FRAME).scale).toBe(expectedScale)
})

test('panning stops at the edge', () => {
  const zoom = translateZoom({ x: 0, y: 0, scale: 2 }, { x: -900, y: 10 }, FRAME)

  expect(zoom).toEqual({ x: -200, y: 10, scale: 2 })
})
