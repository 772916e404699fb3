import { useFocusEffect } from 'expo-router'
import { startTransition, useCallback, useState } from 'react'

/** Turns true after the first frame in which the screen is focused, and then stays true. */
export function useHasBeenFocused(): boolean {
  const [hasBeenFocused, setHasBeenFocused] = useState(false)
  useFocusEffect(
    useCallback(() => {
      if (!hasBeenFocused) startTransition(() => setHasBeenFocused(true))
    }, [hasBeenFocused]),
  )
  return hasBeenFocused
}
