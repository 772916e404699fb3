import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'

import type { ErrorCode } from '@/lib/app-error'
import { RADIUS, SPACE } from '@/lib/theme'

import { useTheme } from '../theme/appearance'
import { Button, type ButtonProps } from './button'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import { type Tone, TONES } from './tones'

interface BannerProps {
  tone: Tone
  icon: IconName
  title?: string
  message: string
  action?: Pick<ButtonProps, 'label' | 'onPress'>
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } = TONES[tone]
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="caption">{message}</Text>
        {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
      </View>
    </View>
  )
}

interface ErrorBannerProps {
  errorCode: ErrorCode | null
  /** What failed, as a sentence. The cause follows it. */
  summary?: string
}

/** Shows and announces the failure of an action, and nothing while there is none. */
export function ErrorBanner({ errorCode, summary = '' }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation()
  const message = errorCode && `${summary} ${t(`errors.${errorCode}`)}`.trim()

  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  return message !== null && <Banner tone="error" icon="alert-circle" message={message} />
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: SPACE.md, borderRadius: RADIUS.control },
  content: { flex: 1, justifyContent: 'center' },
  action: { alignSelf: 'flex-start', marginLeft: -SPACE.xs, marginBottom: -SPACE.sm },
})
