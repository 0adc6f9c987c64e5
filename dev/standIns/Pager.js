import { Children, useEffect, useImperativeHandle, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

const ALIGNMENT_TOLERANCE = 1
const MIN_DRAG_DISTANCE = 50

/** Implements the part of react-native-pager-view that the app uses, on a paging ScrollView. */
export function Pager({ ref, initialPage = 0, onPageSelected, children, style, testID }) {
  const scrollViewRef = useRef(null)
  const dragStartXRef = useRef(0)
  const [pageIndex, setPageIndex] = useState(initialPage)
  const [size, setSize] = useState(null)
  const pageWidth = size?.width ?? 0

  function selectPage(position) {
    if (position === pageIndex || position < 0 || position >= Children.count(children)) return
    setPageIndex(position)
    onPageSelected?.({ nativeEvent: { position } })
  }

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const position = Math.round(contentOffset.x / layoutMeasurement.width)
    if (Math.abs(contentOffset.x - position * layoutMeasurement.width) <= ALIGNMENT_TOLERANCE) selectPage(position)
  }

  function handlePointerDown({ nativeEvent }) {
    dragStartXRef.current = nativeEvent.pageX
  }

  // A ScrollView follows touch and trackpad swipes, but not a mouse drag.
  function handlePointerUp({ nativeEvent }) {
    const distance = nativeEvent.pageX - dragStartXRef.current
    if (Math.abs(distance) >= MIN_DRAG_DISTANCE) selectPage(pageIndex - Math.sign(distance))
  }

  useImperativeHandle(ref, () => ({ setPage: selectPage }))

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: pageIndex * pageWidth, animated: false })
  }, [pageIndex, pageWidth])

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollEventThrottle={16}
      style={style}
      testID={testID}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      onPointerDown={handlePointerDown}
      onPointerUp={handlePointerUp}
      onScroll={handleScroll}
    >
      {Children.map(children, (page, index) => (
        <View aria-hidden={index !== pageIndex} style={[styles.page, size]}>
          {page}
        </View>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', userSelect: 'none' },
})
