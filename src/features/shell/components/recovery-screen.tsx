import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SheetProvider, useOpenSheet } from '@/components/sheets/sheet-provider'
import { Button } from '@/components/ui/button'
import type { Write } from '@/db/database'
import { RestoreFlow } from '@/features/backup/components/restore-flow'
import { EraseDataSheet } from '@/features/lock/components/erase-data-sheet'
import type { ErrorCode } from '@/lib/app-error'
import { usePlatform } from '@/platform/use-platform'

import { eraseAppStorage, openAppDatabase } from '../app-storage'
import { MessageScreen } from './message-screen'

// Every other failure may pass, and the data is still whole, so erasing it is not offered.
const UNRECOVERABLE_ERROR_CODES: ErrorCode[] = ['keyMissing', 'databaseDamaged']

interface RecoveryScreenProps {
  errorCode: ErrorCode
  /** True once a retry has failed as well. */
  hasRetried: boolean
  onRetry: () => void
}

/** Shown in place of the app when the database cannot be opened. */
export function RecoveryScreen(screenProps: RecoveryScreenProps): ReactNode {
  return (
    <SheetProvider>
      <RecoveryOptions {...screenProps} />
    </SheetProvider>
  )
}

function RecoveryOptions({ errorCode, hasRetried, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation()
  const platform = usePlatform()
  const openSheet = useOpenSheet()
  const [isRestoring, setIsRestoring] = useState(false)
  const canErase =
    UNRECOVERABLE_ERROR_CODES.includes(errorCode) || (errorCode === 'keyStoreFailed' && hasRetried)

  const writeToNewDatabase: Write = async (work) => {
    await platform.databaseStorage.erase()
    const database = await openAppDatabase(platform)
    return database
      .write((transaction) => work(transaction, platform.clock.getNow()))
      .finally(() => database.close())
  }

  function confirmErase(): void {
    openSheet(
      <EraseDataSheet
        title={t('shell.eraseTitle')}
        message={t('shell.eraseMessage')}
        onErase={() => eraseAppStorage(platform).then(onRetry)}
      />,
    )
  }

  if (isRestoring) {
    return (
      <RestoreFlow replacesData write={writeToNewDatabase} onRestored={onRetry} onBack={onRetry} />
    )
  }
  return (
    <MessageScreen
      icon="key-outline"
      tone="warning"
      title={t('shell.openFailedTitle')}
      message={t(`errors.${errorCode}`)}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      {canErase && (
        <Button label={t('backup.restore')} variant="plain" onPress={() => setIsRestoring(true)} />
      )}
      {canErase && (
        <Button label={t('shell.erase')} variant="plainDestructive" onPress={confirmErase} />
      )}
    </MessageScreen>
  )
}
