import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getErrorCode } from '@/lib/app-error'
import { SPACE } from '@/lib/theme'

import { useIsShortScreen } from '../hooks/use-is-short-screen'
import { Column } from '../layout/flex'
import { useTheme } from '../theme/appearance'
import { Button } from '../ui/button'
import { Icon, type IconName } from '../ui/icon'
import { Circle } from '../ui/icon-circle'
import { Text } from '../ui/text'
import { type Tone, TONES } from '../ui/tones'

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName
  title: string
  message: string
  tone?: Tone
}

/** An icon, a heading and a sentence. `children` are the buttons that say what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } = TONES[tone]
  const isShortScreen = useIsShortScreen()
  const iconSize = isShortScreen ? 24 : 44
  return (
    <Column gap={isShortScreen ? 'md' : 'lg'} style={styles.container}>
      <Circle size={iconSize * 3} color={`${colors[background]}73`}>
        <Circle size={iconSize * 2.25} color={colors[background]}>
          <Icon name={icon} size={iconSize} color={foreground} />
        </Circle>
      </Circle>
      <Column gap="sm" style={styles.copy}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="xs" style={styles.copy}>
          {children}
        </Column>
      )}
    </Column>
  )
}

export function NoMatchState({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatchTitle')}
      message={t('common.noMatchMessage')}
    >
      <Button label={t('common.clearFilters')} variant="secondary" onPress={onClear} />
    </EmptyState>
  )
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown
  onRetry: () => unknown
}): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailed')}
      message={t(`errors.${getErrorCode(error)}`)}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.lg,
  },
  copy: { maxWidth: 304 },
})
