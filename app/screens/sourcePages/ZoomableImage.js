import { Image } from 'expo-image'
import { useImperativeHandle, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { MOTION_DURATION_MS } from '../../style/tokens'
import { clampTransform, fitImage, scaleAroundPoint } from './zoomGeometry'

const IDENTITY = { scale: 1, x: 0, y: 0 }
const CENTER = { x: 0, y: 0 }
const TOGGLED_SCALE = 2.5

/** An image with pinch, drag and double tap. `ref.toggleZoom()` does the same as a double tap on its centre. */
export function ZoomableImage({ ref, uri, label }) {
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const [aspectRatio, setAspectRatio] = useState(1)
  const transform = useSharedValue(IDENTITY)
  const image = fitImage(frame, aspectRatio)

  function getOffsetFromCenter(x, y) {
    'worklet'
    return { x: x - frame.width / 2, y: y - frame.height / 2 }
  }

  function toggleZoom(point) {
    'worklet'
    const current = transform.get()
    const target = current.scale > 1 ? IDENTITY : scaleAroundPoint(current, TOGGLED_SCALE, point)
    transform.set(withTiming(clampTransform(target, frame, image), { duration: MOTION_DURATION_MS }))
  }

  useImperativeHandle(ref, () => ({ toggleZoom: () => toggleZoom(CENTER) }))

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get()
      const target = scaleAroundPoint(current, current.scale * scaleChange, getOffsetFromCenter(focalX, focalY))
      transform.set(clampTransform(target, frame, image))
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = transform.get()
        transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, frame, image))
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => toggleZoom(getOffsetFromCenter(x, y))),
  )

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame} onLayout={event => setFrame(event.nativeEvent.layout)}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={uri}
            accessibilityLabel={label}
            accessible
            contentFit='contain'
            // Without this, the bitmap is reduced to the view's size and blurs when zoomed.
            allowDownscaling={false}
            style={styles.fill}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
})
