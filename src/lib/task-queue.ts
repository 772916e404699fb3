export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Creates a FIFO queue that runs one task at a time. A rejected task does not stop the next. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = lastTask.then(task)
    lastTask = result.catch(() => undefined)
    return result
  }
}
