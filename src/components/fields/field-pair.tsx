import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Column, Row } from '../layout/flex'

/** Two fields side by side, each half as wide. */
export function FieldPair({
  children: [left, right],
}: {
  children: [ReactNode, ReactNode]
}): ReactNode {
  return (
    <Row gap="md" style={styles.pair}>
      <Column isFlexible>{left}</Column>
      <Column isFlexible>{right}</Column>
    </Row>
  )
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } })
