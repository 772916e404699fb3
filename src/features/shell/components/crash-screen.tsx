import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AppearanceProvider } from '@/components/theme/appearance'
import { Button } from '@/components/ui/button'

import { MessageScreen } from './message-screen'

/** The error boundary replaces the root layout, so it brings its own theme and strings. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <CrashMessage onRetry={retry} />
    </AppearanceProvider>
  )
}

function CrashMessage({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation()
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="error"
      title={t('shell.crashTitle')}
      message={t('shell.crashMessage')}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </MessageScreen>
  )
}
