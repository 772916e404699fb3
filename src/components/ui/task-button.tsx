import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import type { Action } from '../hooks/use-action'
import type { TaskProgress } from '../hooks/use-task-progress'
import { Column, Row } from '../layout/flex'
import { useTheme } from '../theme/appearance'
import { ErrorBanner } from './banner'
import { Button, type ButtonProps } from './button'
import { ProgressBar } from './progress-bar'
import { Text } from './text'

interface TaskButtonProps extends ButtonProps {
  task: Pick<Action<[]>, 'isPending' | 'errorCode'>
  progress: TaskProgress
  busyLabel: string
}

/** Starts a long task. While the task runs, it becomes a progress bar with a Cancel button. */
export function TaskButton({
  task,
  progress,
  busyLabel,
  ...buttonProps
}: TaskButtonProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  if (!task.isPending) {
    return (
      <>
        <ErrorBanner errorCode={task.errorCode} />
        <Button {...buttonProps} />
      </>
    )
  }
  return (
    <Row gap="md">
      <ActivityIndicator color={colors.primary} />
      <Column gap="xs" isFlexible>
        <Text variant="caption" weight="medium">
          {busyLabel}
        </Text>
        <ProgressBar label={busyLabel} percent={progress.completedFraction * 100} />
      </Column>
      <Button label={t('common.cancel')} variant="secondary" onPress={progress.cancelTask} />
    </Row>
  )
}
