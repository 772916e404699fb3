import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { FLOATING_BUTTON_CLEARANCE } from '../ui/floating-button'
import { type QueryState, QueryView } from './query-view'

interface DataListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  query: QueryState<Item[]> & { loadNextPage?: () => void }
  header: ReactNode
  emptyState: ReactNode
}

// By default FlashList holds the visible rows still, which would hide a row added at the top.
const UNANCHORED_SCROLL = { disabled: true }

/** A virtualized list with its header and its loading, error and empty states. */
export function DataList<Item>({
  query,
  header,
  emptyState,
  ...listProps
}: DataListProps<Item>): ReactNode {
  const [listHeight, setListHeight] = useState(0)
  const [headerHeight, setHeaderHeight] = useState(0)
  const items = query.error ? undefined : query.data

  return (
    <View
      style={styles.container}
      onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
    >
      <FlashList
        {...listProps}
        data={items ?? []}
        ListHeaderComponent={
          <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            {header}
          </View>
        }
        ListEmptyComponent={
          <View style={{ minHeight: Math.max(0, listHeight - headerHeight) }}>
            <QueryView query={query}>{() => emptyState}</QueryView>
          </View>
        }
        ListFooterComponent={items?.length ? <View style={styles.footer} /> : null}
        maintainVisibleContentPosition={UNANCHORED_SCROLL}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReachedThreshold={1.5}
        onEndReached={query.loadNextPage}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { height: FLOATING_BUTTON_CLEARANCE },
})
