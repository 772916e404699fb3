import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { BRAND_MARK_PATHS, BRAND_MARK_VIEW_BOX } from '@/lib/brand-mark'
import { RADIUS } from '@/lib/theme'

import { createThemedStyles } from '../theme/appearance'

/** The app's mark on a tile, for use on the navy ground. */
export function BrandMark(): ReactNode {
  return (
    <View aria-hidden style={useStyles().tile}>
      <Svg width={46} height={46} viewBox={BRAND_MARK_VIEW_BOX}>
        {BRAND_MARK_PATHS.map((path) => (
          <Path key={path.d} {...path} strokeLinecap="round" strokeLinejoin="round" />
        ))}
      </Svg>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.page,
    backgroundColor: colors.headerControl,
  },
}))
