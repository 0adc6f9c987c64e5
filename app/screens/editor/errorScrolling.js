import { createContext, useCallback, useContext, useRef, useState } from 'react'

const SCROLL_MARGIN = 40

export const ErrorAnchorContext = createContext(null)

/** Returns a ref for the view that the form scrolls to when `errorKey` has the topmost error. */
export function useErrorAnchor(errorKey) {
  const anchors = useContext(ErrorAnchorContext)
  return useCallback(
    view => {
      anchors.set(errorKey, view)
    },
    [anchors, errorKey],
  )
}

export function useErrorScrolling() {
  const [anchors] = useState(() => new Map())
  const scrollViewRef = useRef(null)
  const contentRef = useRef(null)

  const measureTop = view => new Promise(resolve => view.measureLayout(contentRef.current, (left, top) => resolve(top)))

  function scrollToFirstError(errorKeys) {
    // The next frame has the layout with the error messages shown and the active row collapsed.
    requestAnimationFrame(async () => {
      const views = errorKeys.map(errorKey => anchors.get(errorKey)).filter(Boolean)
      if (views.length === 0) return
      const tops = await Promise.all(views.map(measureTop))
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - SCROLL_MARGIN) })
    })
  }

  return { anchors, scrollViewRef, contentRef, scrollToFirstError }
}
