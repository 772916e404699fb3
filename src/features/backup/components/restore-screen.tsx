import { router } from 'expo-router'
import { type ReactNode, use, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useShowToast } from '@/components/ui/toast'
import { useWrite } from '@/db/use-database'
import { ActiveBookContext } from '@/features/books/use-books'

import { RestoreFlow } from './restore-flow'

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const write = useWrite()
  const [hadBook] = useState(use(ActiveBookContext) !== null)

  function finishRestore(): void {
    showToast(t('backup.restored'))
    // From onboarding, the route guard opens the Day Book by itself.
    if (hadBook) router.dismissTo('/')
  }

  return <RestoreFlow replacesData={hadBook} write={write} onRestored={finishRestore} />
}
