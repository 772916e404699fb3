import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createRequiredContext } from '@/lib/required-context'
import { RADIUS, SHADOWS, SPACE } from '@/lib/theme'

import { type Action, useAction } from '../hooks/use-action'
import { createThemedStyles } from '../theme/appearance'
import { Icon } from './icon'
import { Text } from './text'

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', color: 'incomeText', durationMs: 2200 },
  error: { icon: 'alert-circle', color: 'error', durationMs: 6000 },
} as const

interface Toast {
  message: string
  kind: keyof typeof TOAST_KINDS
}

type ShowToast = (message: string, kind?: Toast['kind']) => void

const [ToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastContext')
export { useShowToast }

/** Shows short messages at the top, where neither the keyboard nor a footer covers them. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [toast, setToast] = useState<Toast | null>(null)
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  )

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeout = setTimeout(() => setToast(null), TOAST_KINDS[toast.kind].durationMs)
    return () => clearTimeout(timeout)
  }, [toast])

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { top: insets.top + SPACE.xs }]}>
          <Icon name={TOAST_KINDS[toast.kind].icon} color={TOAST_KINDS[toast.kind].color} />
          <Text weight="medium" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  )
}

/** An action with no form to show its failure in, such as a switch. A toast shows it instead. */
export function useActionWithToast<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown> | void,
): Action<Arguments> {
  const { t } = useTranslation()
  const showToast = useShowToast()
  return useAction(perform, (errorCode) => showToast(t(`errors.${errorCode}`), 'error'))
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}))
