import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

/** Returns a view's width, 0 until it is measured, and the `onLayout` handler that measures it. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0)
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden tab measures 0; keeping the last width avoids a redraw when it returns.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width)
  }
  return [width, handleLayout]
}
