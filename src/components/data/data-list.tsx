import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, startTransition, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { FLOATING_BUTTON_CLEARANCE } from '../ui/floating-button'
import { type QueryState, QueryView } from './query-view'

interface DataListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  query: QueryState<Item[]> & { loadNextPage?: () => void }
  header: ReactElement
  emptyState: ReactNode
}

// By default FlashList holds the visible rows still, which would hide a row added at the top.
const UNANCHORED_SCROLL = { disabled: true }

// How far beyond the visible rows the list draws, in points.
const DRAW_DISTANCE = 250

/** A virtualized list with its header and its loading, error and empty states. */
export function DataList<Item>({
  query,
  header,
  emptyState,
  ...listProps
}: DataListProps<Item>): ReactNode {
  // The first frame holds only the visible rows.
  const [drawDistance, setDrawDistance] = useState(0)
  const items = query.error ? undefined : query.data

  return (
    <FlashList
      {...listProps}
      data={items}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={items?.length ? <View style={styles.footer} /> : null}
      contentContainerStyle={styles.content}
      drawDistance={drawDistance}
      maintainVisibleContentPosition={UNANCHORED_SCROLL}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={1.5}
      onEndReached={query.loadNextPage}
      onLoad={() => startTransition(() => setDrawDistance(DRAW_DISTANCE))}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { height: FLOATING_BUTTON_CLEARANCE },
})
