import { type ReactNode, useState, useSyncExternalStore } from 'react'

import { DATA_SETS, type DataSet } from '../demo/data-sets'
import { devSwitches, SWITCH_OPTIONS, type Switches } from '../switches'

/** Stands beside the phone frame. In a narrow window, the tab at the top edge opens it. */
export function DevPanel({ onLoadData }: { onLoadData: (dataSet: DataSet) => unknown }): ReactNode {
  const switches = useSyncExternalStore(devSwitches.subscribe, devSwitches.get)
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <button
        className="panel-tab"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      <aside className="panel" data-open={isOpen}>
        <h2>Dev panel</h2>
        {DATA_SETS.map((dataSet) => (
          <button key={dataSet.label} onClick={() => onLoadData(dataSet)}>
            {dataSet.label}
          </button>
        ))}
        <h2>Simulate</h2>
        {Object.entries(SWITCH_OPTIONS).map(([name, options]) => (
          <label key={name}>
            {name}
            <select
              aria-label={`Simulate ${name}`}
              value={switches[name as keyof Switches]}
              onChange={({ target }) => devSwitches.update({ [name]: target.value })}
            >
              {options.map((option) => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
        ))}
        <button onClick={() => window.location.assign('/')}>Restart app</button>
        <p>
          The store, permissions and key are read at start. Data in this preview is not encrypted.
        </p>
      </aside>
    </>
  )
}
