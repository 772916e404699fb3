import { type PropsWithChildren, type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MOTION_MS, RADIUS, SPACE } from '@/lib/theme'

import { useBackHandler } from '../hooks/use-back-handler'
import { Column, Row } from '../layout/flex'
import { KeyboardFrame } from '../layout/keyboard-frame'
import { createThemedStyles } from '../theme/appearance'
import { IconButton } from '../ui/icon-button'
import { Text } from '../ui/text'
import { useSheetControls } from './sheet-provider'

export interface SheetProps extends PropsWithChildren {
  title: string
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode
  /** `rows` has no gutters. `list` fills the screen and leaves scrolling to its content. */
  layout?: 'padded' | 'rows' | 'list'
  /** Replaces the closing that the backdrop, the swipe, the close button and Back would do. */
  onDismiss?: () => void
}

/** A bottom sheet. Render it from a component that was passed to `openSheet`. */
export function Sheet({
  title,
  footer,
  layout = 'padded',
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { height: windowHeight } = useWindowDimensions()
  const { isClosing, closeSheet } = useSheetControls()
  const dismissSheet = isClosing ? closeSheet : (onDismiss ?? closeSheet)
  useBackHandler(dismissSheet)

  // Reanimated skips the animation when the phone asks for reduced motion.
  const openFraction = useSharedValue(0)
  useEffect(() => {
    const duration = isClosing ? MOTION_MS.exit : MOTION_MS.enter
    openFraction.set(withTiming(isClosing ? 0 : 1, { duration, easing: Easing.out(Easing.cubic) }))
  }, [isClosing, openFraction])
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }))
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight }],
  }))
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(dismissSheet)

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable aria-hidden accessible={false} style={styles.backdrop} onPress={dismissSheet} />
      </Animated.View>
      <KeyboardFrame>
        <View style={[styles.frame, { paddingTop: insets.top + SPACE.xl }]}>
          <Animated.View
            role="dialog"
            aria-label={title}
            style={[
              styles.panel,
              layout === 'list' && styles.flexible,
              { paddingBottom: insets.bottom },
              slideStyle,
            ]}
            onAccessibilityEscape={dismissSheet}
          >
            <GestureDetector gesture={swipeDown}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row style={styles.header}>
                  <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    color="textSecondary"
                    label={t('common.close')}
                    onPress={dismissSheet}
                  />
                </Row>
              </View>
            </GestureDetector>
            {layout === 'list' ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles[layout]}
              >
                {children}
              </ScrollView>
            )}
            {footer && (
              <Column hasGutters gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </Animated.View>
        </View>
      </KeyboardFrame>
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  flexible: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  title: { flex: 1, paddingVertical: SPACE.sm },
  padded: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
  rows: { paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
}))
