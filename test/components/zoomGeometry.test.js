import { clampTransform, fitImage, scaleAroundPoint } from '../../app/screens/sourcePages/zoomGeometry'

const FRAME = { width: 300, height: 600 }
const IMAGE = { width: 300, height: 400 }
const IDENTITY = { scale: 1, x: 0, y: 0 }

test('fits an image to the limiting side of the frame', () => {
  expect(fitImage(FRAME, 0.25)).toEqual({ width: 150, height: 600 })
})

test('stops a drag at the edge of the zoomed image', () => {
  expect(clampTransform({ scale: 2, x: 900, y: -900 }, FRAME, IMAGE)).toEqual({ scale: 2, x: 150, y: -100 })
})

test('keeps the content under the focal point still', () => {
  expect(scaleAroundPoint(IDENTITY, 2, { x: 50, y: -20 })).toEqual({ scale: 2, x: -50, y: 20 })
})

test('never scales below the fitted size', () => {
  expect(scaleAroundPoint(IDENTITY, 0.5, { x: 50, y: -20 })).toEqual(IDENTITY)
})
