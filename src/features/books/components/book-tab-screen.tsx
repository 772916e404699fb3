import { useRoute } from 'expo-router'
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useHasBeenFocused } from '@/components/hooks/use-has-been-focused'
import { Column, Row } from '@/components/layout/flex'
import { HeaderPanel } from '@/components/layout/header-panel'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { createThemedStyles } from '@/components/theme/appearance'
import { Icon } from '@/components/ui/icon'
import { Circle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { getDarkAccent, RADIUS, SPACE } from '@/lib/theme'

import { useActiveBook } from '../use-books'
import { BookSwitcherSheet } from './book-switcher-sheet'

/** The route names of the tabs that are drawn ahead of their first visit. */
export const PreloadedTabsContext = createContext<string[]>([])

interface BookTabScreenProps extends PropsWithChildren {
  /** A control, or a short caption, opposite the book chip. */
  accessory?: ReactNode
}

/** The frame of every tab. Switching books remounts `children`, so no state crosses books. */
export function BookTabScreen({ accessory, children }: BookTabScreenProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const book = useActiveBook()
  const openSheet = useOpenSheet()

  return (
    <Column isFlexible>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Row hasGutters gap="md" style={styles.bar}>
          <Touchable
            aria-label={t('books.switchFrom', { name: book.name })}
            hitSlop={SPACE.xs}
            style={styles.chip}
            onPress={() => openSheet(<BookSwitcherSheet />)}
          >
            <Circle size={10} color={getDarkAccent(book.color)} />
            <Text weight="semibold" color="onHeader" numberOfLines={1} style={styles.name}>
              {book.name}
            </Text>
            <Icon name="chevron-down" size={16} color="onHeader" />
          </Touchable>
          {typeof accessory === 'string' ? (
            <Text variant="caption" color="onHeaderSecondary" style={styles.caption}>
              {accessory}
            </Text>
          ) : (
            accessory
          )}
        </Row>
      </View>
      <TabContent key={book.id}>{children}</TabContent>
    </Column>
  )
}

/** Mounts once its tab is focused or preloaded, so that a book switch starts by drawing one tab. */
function TabContent({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles()
  const hasBeenFocused = useHasBeenFocused()
  const isPreloaded = use(PreloadedTabsContext).includes(useRoute().name)

  if (hasBeenFocused || isPreloaded) return <Column isFlexible>{children}</Column>
  return (
    <HeaderPanel>
      <View style={styles.summaryPlaceholder} />
    </HeaderPanel>
  )
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: 60, justifyContent: 'space-between' },
  chip: {
    flexShrink: 1,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerControl,
  },
  name: { flexShrink: 1 },
  caption: { flexShrink: 0 },
  summaryPlaceholder: { height: 110 },
}))
