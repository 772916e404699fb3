import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { RADIUS, SPACE, TOUCH_TARGET } from '@/lib/theme'

import { createThemedStyles } from '../theme/appearance'
import { Text } from '../ui/text'

export interface FieldLabels {
  label: string
  hint?: string
  error?: string
}

export function FieldError({
  error,
  align,
}: {
  error: string | undefined
  align?: 'center'
}): ReactNode {
  return (
    error !== undefined && (
      <Text role="alert" aria-live="polite" variant="caption" color="error" align={align}>
        {error}
      </Text>
    )
  )
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldLabels>): ReactNode {
  return (
    <View style={useFieldStyles().field}>
      <Text variant="caption" weight="semibold" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  )
}

/** The box that text, picker and search fields share. */
export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  quietBox: { flex: 1, minHeight: TOUCH_TARGET + 2, paddingRight: 0, borderColor: colors.divider },
  value: { flex: 1 },
}))
