import { router } from 'expo-router'
import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'
import { ActiveBookContext } from '@/features/books/use-books'

import { MessageScreen } from './message-screen'

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation()
  const homeRoute = use(ActiveBookContext) ? '/' : '/onboarding'
  return (
    <MessageScreen
      icon="compass-outline"
      title={t('shell.notFoundTitle')}
      message={t('shell.notFoundMessage')}
    >
      <Button label={t('shell.goHome')} onPress={() => router.replace(homeRoute)} />
    </MessageScreen>
  )
}
