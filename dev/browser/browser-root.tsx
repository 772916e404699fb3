import './preview.css'

import { type ReactNode, useState } from 'react'

import { Root } from '@/root'

import { type DataSet, loadDataSet } from '../demo/data-sets'
import { devSwitches } from '../switches'
import { browserPlatform } from './browser-platform'
import { DevPanel } from './dev-panel'
import { HandoffDialog, NotificationBanner } from './system-overlays'

const SWITCHES_STORAGE_KEY = 'dev-switches'

devSwitches.update(JSON.parse(sessionStorage.getItem(SWITCHES_STORAGE_KEY) ?? '{}'))
devSwitches.subscribe(() =>
  sessionStorage.setItem(SWITCHES_STORAGE_KEY, JSON.stringify(devSwitches.get())),
)

export default function BrowserRoot(): ReactNode {
  const [isLoadingData, setIsLoadingData] = useState(false)

  async function replaceData(dataSet: DataSet): Promise<void> {
    setIsLoadingData(true)
    await loadDataSet(browserPlatform, dataSet)
    devSwitches.update({ notifications: dataSet.seed ? 'granted' : 'undetermined' })
    window.location.assign('/')
  }

  return (
    <div className="preview">
      <div className="phone">
        {isLoadingData ? (
          <p className="phone-status">Loading data…</p>
        ) : (
          <Root platform={browserPlatform} />
        )}
        <NotificationBanner />
      </div>
      <DevPanel onLoadData={replaceData} />
      <HandoffDialog />
    </div>
  )
}
