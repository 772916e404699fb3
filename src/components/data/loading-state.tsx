import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { RADIUS, SPACE } from '@/lib/theme'

import { RowCard } from '../layout/card'
import { Column, Row } from '../layout/flex'
import { createThemedStyles } from '../theme/appearance'

// Most reads finish sooner, and then no skeleton flashes.
const SKELETON_DELAY_MS = 200
const TITLE_WIDTHS = ['55%', '40%', '65%', '45%'] as const

export function LoadingState(): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isVisible, setIsVisible] = useState(false)

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [])

  if (!isVisible) return null
  return (
    <Column hasGutters accessible role="progressbar" aria-label={t('common.loading')}>
      <RowCard>
        {TITLE_WIDTHS.map((width) => (
          <Row key={width} gap="md" style={styles.row}>
            <View style={[styles.shape, styles.circle]} />
            <Column gap="sm" isFlexible>
              <View style={[styles.shape, { width }]} />
              <View style={styles.shape} />
            </Column>
            <View style={styles.shape} />
          </Row>
        ))}
      </RowCard>
    </Column>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: 10 },
  shape: { width: 64, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  circle: { width: 40, height: 40 },
}))
