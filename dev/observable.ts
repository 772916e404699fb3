export interface Observable<State> {
  get: () => State
  update: (changes: Partial<State>) => void
  subscribe: (listener: () => void) => () => void
}

/** State that stand-ins write outside React and `useSyncExternalStore` reads. */
export function createObservable<State>(initialState: State): Observable<State> {
  let state = initialState
  const listeners = new Set<() => void>()
  return {
    get: () => state,
    update(changes) {
      state = { ...state, ...changes }
      listeners.forEach((listener) => listener())
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
