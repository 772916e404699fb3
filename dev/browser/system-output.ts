import { createObservable } from '../observable'

/** What the phone would have handed to another app. */
export interface Handoff {
  title: string
  text: string
  file?: File
}

export const systemOutput = createObservable<{
  handoff: Handoff | null
  notification: { title: string; body: string } | null
}>({
  handoff: null,
  notification: null,
})

export async function showHandoff(handoff: Handoff): Promise<void> {
  systemOutput.update({ handoff })
}
