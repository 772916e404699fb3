import { router } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { PropsWithChildren, ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACE } from '@/lib/theme'

import { useBackHandler } from '../hooks/use-back-handler'
import { useTheme } from '../theme/appearance'
import { IconButton } from '../ui/icon-button'
import { Text } from '../ui/text'
import { Row } from './flex'
import { Footer } from './footer'
import { KeyboardFrame } from './keyboard-frame'

/** Returns to the previous screen, or to the Day Book when there is none. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

interface StackScreenProps extends PropsWithChildren {
  title: string
  /** Shows a close button in place of the back arrow. */
  isForm?: boolean
  headerActions?: ReactNode
  footer?: ReactNode
  /** For a step within a route: takes the back arrow and Android's Back in place of the router. */
  onBack?: () => void
}

function BackListener({ onBack }: { onBack: () => void }): ReactNode {
  useBackHandler(onBack)
  return null
}

/** The frame of every screen above the tabs. */
export function StackScreen({
  title,
  isForm,
  headerActions,
  footer,
  onBack,
  children,
}: StackScreenProps): ReactNode {
  const { t } = useTranslation()
  const { scheme, colors } = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <KeyboardFrame backgroundColor={colors.background}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {onBack && <BackListener onBack={onBack} />}
      <Row gap="xs" style={[styles.header, { marginTop: insets.top }]}>
        <IconButton
          icon={isForm ? 'close' : 'arrow-back'}
          label={t(isForm ? 'common.close' : 'common.back')}
          onPress={onBack ?? leaveScreen}
        />
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.flexible}>
          {title}
        </Text>
        {headerActions}
      </Row>
      <View style={[styles.flexible, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </KeyboardFrame>
  )
}

/** The scrolling body of a `StackScreen`. */
export function ScrollBody({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  return (
    <ScrollView ref={ref} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACE.xs },
  flexible: { flex: 1 },
  body: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
})
