import { type ReactElement, type ReactNode, useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'

import { normalizeText } from '@/lib/text'
import { SPACE } from '@/lib/theme'

import { NoMatchState } from '../data/empty-state'
import { ListRow } from '../data/list-row'
import { SearchField } from '../fields/search-field'
import { Row } from '../layout/flex'
import { Sheet } from './sheet'
import { useSheetControls } from './sheet-provider'

export interface Option<Value> {
  value: Value
  label: string
  detail?: string
  leading?: ReactNode
}

export interface OptionSheetProps<Value> {
  title: string
  options: Option<Value>[]
  selectedValue: Value | null
  /** When given, the sheet fills the screen and has a search field with this label. */
  searchLabel?: string
  footer?: ReactNode
  onSelect: (value: Value) => unknown
}

export function OptionSheet<Value extends string | null>({
  title,
  options,
  selectedValue,
  searchLabel,
  footer,
  onSelect,
}: OptionSheetProps<Value>): ReactNode {
  const { closeSheet } = useSheetControls()
  const [searchText, setSearchText] = useState('')

  function renderOption({ value, label, detail, leading }: Option<Value>): ReactElement {
    function selectOption(): void {
      closeSheet()
      onSelect(value)
    }
    return (
      <ListRow
        key={String(value)}
        title={label}
        subtitle={detail}
        leading={leading}
        isSelected={value === selectedValue}
        onPress={selectOption}
      />
    )
  }

  if (searchLabel === undefined) {
    return (
      <Sheet title={title} layout="rows" footer={footer}>
        {options.map(renderOption)}
      </Sheet>
    )
  }

  const searchTerm = normalizeText(searchText)
  return (
    <Sheet title={title} layout="list" footer={footer}>
      <Row hasGutters style={styles.search}>
        <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
      </Row>
      <FlatList
        data={options.filter(({ label, detail = '' }) =>
          normalizeText(`${label} ${detail}`).includes(searchTerm),
        )}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoMatchState onClear={() => setSearchText('')} />}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ search: { paddingBottom: SPACE.sm } })
