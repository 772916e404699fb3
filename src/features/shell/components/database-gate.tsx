import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react'

import type { Database } from '@/db/database'
import { DatabaseContext } from '@/db/use-database'
import { type ErrorCode, getErrorCode } from '@/lib/app-error'
import { usePlatform } from '@/platform/use-platform'

import { deleteSharedFiles, eraseAppStorage, openAppDatabase } from '../app-storage'
import { RecoveryScreen } from './recovery-screen'

type GateState =
  | { status: 'opening' }
  | { status: 'open'; database: Database }
  | { status: 'failed'; errorCode: ErrorCode }

/** Opens the database, and draws `children` only once it is open. */
export function DatabaseGate({ children }: PropsWithChildren): ReactNode {
  const platform = usePlatform()
  const [state, setState] = useState<GateState>({ status: 'opening' })
  const [retryCount, setRetryCount] = useState(0)
  const reopenDatabase = useCallback(() => {
    setRetryCount((count) => count + 1)
    setState({ status: 'opening' })
  }, [])
  const showFailure = useCallback(
    (error: unknown) => setState({ status: 'failed', errorCode: getErrorCode(error) }),
    [],
  )

  useEffect(() => {
    deleteSharedFiles(platform)
    const opening = openAppDatabase(platform)
    opening.then((database) => setState({ status: 'open', database }), showFailure)
    return () => void opening.then((database) => database.close()).catch(() => undefined)
  }, [retryCount, platform, showFailure])

  const session = useMemo(() => {
    if (state.status !== 'open') return null
    return {
      database: state.database,
      getNow: platform.clock.getNow,
      eraseAllData: () =>
        eraseAppStorage(platform, state.database).then(reopenDatabase, showFailure),
    }
  }, [state, platform, reopenDatabase, showFailure])

  if (state.status === 'failed') {
    return (
      <RecoveryScreen
        errorCode={state.errorCode}
        hasRetried={retryCount > 0}
        onRetry={reopenDatabase}
      />
    )
  }
  if (!session) return null
  return (
    <DatabaseContext value={session}>
      <QueryCacheProvider>{children}</QueryCacheProvider>
    </DatabaseContext>
  )
}

// Data changes only through the app's own writes, which refresh every query. Unused results are
// dropped at once, so that a form never starts from an outdated record.
const QUERY_DEFAULTS = {
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
  networkMode: 'always',
} as const

function QueryCacheProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
  )
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
