import { useEffect, useState } from 'react'

const DEBOUNCE_MS = 200

export interface Search {
  /** What the field shows. */
  text: string
  /** The trimmed text once typing has paused; queries use this. */
  term: string
  setText: (text: string) => void
}

export function useSearch(): Search {
  const [text, setText] = useState('')
  const [term, setTerm] = useState('')
  useEffect(() => {
    const timeout = setTimeout(() => setTerm(text.trim()), text === '' ? 0 : DEBOUNCE_MS)
    return () => clearTimeout(timeout)
  }, [text])
  return { text, term, setText }
}
