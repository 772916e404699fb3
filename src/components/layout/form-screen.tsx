import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type FormExit, useDiscardGuard } from '../hooks/use-discard-guard'
import type { Form } from '../hooks/use-form'
import { ErrorBanner } from '../ui/banner'
import { Button } from '../ui/button'
import { ScrollBody, StackScreen } from './stack-screen'

interface FormScreenProps extends PropsWithChildren {
  title: string
  form: Pick<Form<object>, 'hasChanges' | 'submission'>
  exit: FormExit
  headerActions?: ReactNode
}

/** A scrolling form with a pinned Save button. It asks before changes are discarded. */
export function FormScreen({
  title,
  form: { hasChanges, submission },
  exit,
  headerActions,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation()
  useDiscardGuard(hasChanges, exit)

  // The screen still takes taps while it slides away after a save.
  function submitForm(): void {
    if (!exit.hasLeft()) void submission.run()
  }

  const footer = (
    <>
      <ErrorBanner errorCode={submission.errorCode} summary={t('common.saveFailed')} />
      <Button label={t('common.save')} isBusy={submission.isPending} onPress={submitForm} />
    </>
  )
  return (
    <StackScreen title={title} isForm headerActions={headerActions} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
    </StackScreen>
  )
}
