import { createObservable } from './observable'
import { STORE_STATES } from './stand-ins/fake-app-store'

/** The conditions that the stand-ins can simulate. */
export const SWITCH_OPTIONS = {
  store: STORE_STATES,
  clock: ['today', 'in 31 days'],
  whatsApp: ['installed', 'missing'],
  notifications: ['undetermined', 'granted', 'denied'],
  database: ['working', 'slow', 'full', 'unreadable', 'key missing'],
} as const

export type Switches = {
  [Name in keyof typeof SWITCH_OPTIONS]: (typeof SWITCH_OPTIONS)[Name][number]
}

export const devSwitches = createObservable<Switches>({
  store: 'lapsed',
  clock: 'today',
  whatsApp: 'installed',
  notifications: 'undetermined',
  database: 'working',
})
