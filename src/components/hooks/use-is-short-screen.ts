import { useWindowDimensions } from 'react-native'

// The entry form needs this much for two rows of categories above its keypad.
const SHORT_SCREEN_HEIGHT = 790

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT
}
