import { type PropsWithChildren, type ReactNode, useLayoutEffect, useMemo, useRef } from 'react'

import type { Platform } from '@/platform/platform'
import { PlatformContext, usePlatform } from '@/platform/use-platform'

/**
 * The share sheet, mail composer and print dialog are system windows, which open above the lock.
 * A file that becomes ready while the app is covered therefore waits until it is uncovered.
 */
export function HandoffGuard({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  const platform = usePlatform()
  const uncoveredRef = useRef(Promise.resolve())
  const releaseHandoffsRef = useRef<() => void>(null)

  // Unmounting, as after "Forgot PIN?", deliberately releases nothing.
  useLayoutEffect(() => {
    if (!isCovered) return releaseHandoffsRef.current?.()
    uncoveredRef.current = new Promise((resolve) => {
      releaseHandoffsRef.current = resolve
    })
  }, [isCovered])

  const guardedPlatform = useMemo<Platform>(() => {
    const { sharing, printer } = platform
    return {
      ...platform,
      sharing: {
        ...sharing,
        shareFile: (uri, mimeType) =>
          uncoveredRef.current.then(() => sharing.shareFile(uri, mimeType)),
        composeMail: (message) => uncoveredRef.current.then(() => sharing.composeMail(message)),
      },
      printer: {
        ...printer,
        previewPdf: (uri) => uncoveredRef.current.then(() => printer.previewPdf(uri)),
      },
    }
  }, [platform])

  return <PlatformContext value={guardedPlatform}>{children}</PlatformContext>
}
