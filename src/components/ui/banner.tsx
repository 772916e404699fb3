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
  actions?: Pick<ButtonProps, 'label' | 'onPress'>[]
}

export function Banner({ tone, icon, title, message, actions }: BannerProps): ReactNode {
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
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} variant="plain" isCompact />
            ))}
          </View>
        )}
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
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    marginLeft: -SPACE.xs,
    marginBottom: -SPACE.sm,
  },
})
