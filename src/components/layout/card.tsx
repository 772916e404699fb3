import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react'
import { View } from 'react-native'

import { RADIUS, SHADOWS, SPACE } from '@/lib/theme'

import { createThemedStyles } from '../theme/appearance'

/** A padded surface for free content. */
export function Card({ isTinted, children }: PropsWithChildren<{ isTinted?: boolean }>): ReactNode {
  const styles = useStyles()
  return <View style={[isTinted ? styles.tintedCard : styles.card, styles.padded]}>{children}</View>
}

/** The padding of a `Card`, for free content that is one row of a `RowCard`. */
export function CardContent({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().padded}>{children}</View>
}

/** A surface of rows with a hairline between each two. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  )
}

/** One row's slice of a `RowCard`, for virtualized lists, where rows have no common parent. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  const styles = useStyles()
  return (
    <View
      style={[
        styles.slice,
        isFirst ? styles.firstSlice : styles.divided,
        isLast && styles.lastSlice,
      ]}
    >
      {children}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  tintedCard: {
    borderRadius: RADIUS.control,
    paddingVertical: SPACE.md,
    backgroundColor: colors.primaryContainer,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  slice: { marginHorizontal: SPACE.lg, backgroundColor: colors.surface },
  firstSlice: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSlice: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}))
