import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react'

import { systemOutput } from './system-output'

const NOTIFICATION_DURATION_MS = 5000
const CSV_PREVIEW_LENGTH = 20_000
const A4_WIDTH_PX = 794

export function NotificationBanner(): ReactNode {
  const { notification } = useSyncExternalStore(systemOutput.subscribe, systemOutput.get)

  useEffect(() => {
    const timeout = setTimeout(
      () => systemOutput.update({ notification: null }),
      NOTIFICATION_DURATION_MS,
    )
    return () => clearTimeout(timeout)
  }, [notification])

  if (!notification) return null
  return (
    <div className="notification" role="status">
      <strong>{notification.title}</strong>
      <div>{notification.body}</div>
    </div>
  )
}

export function HandoffDialog(): ReactNode {
  const { handoff } = useSyncExternalStore(systemOutput.subscribe, systemOutput.get)
  if (!handoff) return null
  const { title, text, file } = handoff
  return (
    <div className="handoff" role="dialog" aria-label={title}>
      <header>
        <strong>{file ? `${title}: ${file.name}` : title}</strong>
        {file && <button onClick={() => downloadFile(file)}>Download</button>}
        <button onClick={() => systemOutput.update({ handoff: null })}>Dismiss</button>
      </header>
      {text !== '' && <pre>{text}</pre>}
      {file && <FileContent file={file} />}
    </div>
  )
}

function downloadFile(file: File): void {
  const download = file.name.replace(/\.pdf$/, '.html')
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download }).click()
}

function FileContent({ file }: { file: File }): ReactNode {
  const [content, setContent] = useState('')
  useEffect(() => {
    if (/\.(pdf|csv)$/.test(file.name)) void file.text().then(setContent)
  }, [file])

  if (!file.name.endsWith('.pdf')) {
    return <pre className="file-text">{content.slice(0, CSV_PREVIEW_LENGTH)}</pre>
  }
  const zoom = Math.min(1, window.innerWidth / A4_WIDTH_PX)
  return content !== '' && <iframe title={file.name} sandbox="" srcDoc={content} style={{ zoom }} />
}
