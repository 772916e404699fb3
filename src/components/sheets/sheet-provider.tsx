import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { createId } from '@/lib/id'
import { createRequiredContext } from '@/lib/required-context'
import { MOTION_MS } from '@/lib/theme'

interface StackedSheet {
  id: string
  content: ReactNode
  /** True during the exit animation. */
  isClosing: boolean
}

interface SheetControls {
  isClosing: boolean
  closeSheet: () => void
}

const [OpenSheetContext, useOpenSheet] =
  createRequiredContext<(content: ReactNode) => void>('OpenSheetContext')
const [SheetControlsContext, useSheetControls] =
  createRequiredContext<SheetControls>('SheetControlsContext')
export { useOpenSheet, useSheetControls }

/**
 * Draws a stack of sheets above `children`. They are ordinary views, because a native modal
 * would appear above the lock screen. A sheet keeps the props that it was opened with.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [sheets, setSheets] = useState<StackedSheet[]>([])
  const topSheet = sheets.findLast((sheet) => !sheet.isClosing)

  const openSheet = useCallback((content: ReactNode) => {
    Keyboard.dismiss()
    const sheet = { id: createId(), content, isClosing: false }
    setSheets((current) => [...current, sheet])
  }, [])

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <SheetLayer key={sheet.id} sheet={sheet} isTop={sheet === topSheet} setSheets={setSheets} />
      ))}
    </OpenSheetContext>
  )
}

interface SheetLayerProps {
  sheet: StackedSheet
  isTop: boolean
  setSheets: (update: (sheets: StackedSheet[]) => StackedSheet[]) => void
}

function SheetLayer({
  sheet: { id, content, isClosing },
  isTop,
  setSheets,
}: SheetLayerProps): ReactNode {
  const controls = useMemo<SheetControls>(
    () => ({
      isClosing,
      closeSheet() {
        Keyboard.dismiss()
        setSheets((sheets) =>
          sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
        )
      },
    }),
    [id, isClosing, setSheets],
  )

  useEffect(() => {
    if (!isClosing) return
    const removeSheet = (): void => setSheets((sheets) => sheets.filter((sheet) => sheet.id !== id))
    const timeout = setTimeout(removeSheet, MOTION_MS.exit)
    return () => clearTimeout(timeout)
  }, [id, isClosing, setSheets])

  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <SheetControlsContext value={controls}>{content}</SheetControlsContext>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Absorbs a second tap on Save, which would otherwise reach the sheet or the screen behind it.
  closing: { pointerEvents: 'box-only' },
})
