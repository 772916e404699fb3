import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useMemo, useRef } from 'react'

import { leaveScreen } from '../layout/stack-screen'
import { DiscardSheet } from '../sheets/discard-sheet'
import { useOpenSheet } from '../sheets/sheet-provider'

export interface FormExit {
  /** Leaves the form without the discard question: through `navigate`, or else back. */
  leave: (navigate?: () => void) => void
  hasLeft: () => boolean
}

export function useFormExit(): FormExit {
  const hasLeftRef = useRef(false)
  return useMemo(
    () => ({
      leave(navigate = leaveScreen) {
        hasLeftRef.current = true
        navigate()
      },
      hasLeft: () => hasLeftRef.current,
    }),
    [],
  )
}

/** Asks before Back, the swipe or the close button discards a changed form. */
export function useDiscardGuard(hasChanges: boolean, exit: FormExit): void {
  const navigation = useNavigation()
  const openSheet = useOpenSheet()
  usePreventRemove(hasChanges, ({ data }) => {
    const continueNavigation = (): void => navigation.dispatch(data.action)
    if (exit.hasLeft()) continueNavigation()
    else openSheet(<DiscardSheet onDiscard={continueNavigation} />)
  })
}
