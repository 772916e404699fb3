import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs'
import { StatusBar } from 'expo-status-bar'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { createThemedStyles } from '@/components/theme/appearance'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { PreloadedTabsContext } from '@/features/books/components/book-tab-screen'
import { MAX_CONTROL_FONT_SCALE, SPACE } from '@/lib/theme'

import { usePreloadedTabs } from '../use-preloaded-tabs'

const TABS = [
  { routeName: 'index', labelKey: 'dayBook', icon: 'book' },
  { routeName: 'reports', labelKey: 'reports', icon: 'pie-chart' },
  { routeName: 'budgets', labelKey: 'budgets', icon: 'speedometer' },
  { routeName: 'invoices', labelKey: 'invoices', icon: 'receipt' },
  { routeName: 'more', labelKey: 'more', icon: 'grid' },
] as const

const SECONDARY_ROUTE_NAMES = TABS.slice(1).map((tab) => tab.routeName)

export function TabsLayout(): ReactNode {
  const preloadedNames = usePreloadedTabs(SECONDARY_ROUTE_NAMES)
  return (
    <PreloadedTabsContext value={preloadedNames}>
      <StatusBar style="light" />
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen
            key={routeName}
            name={routeName}
            options={{ lazy: !preloadedNames.includes(routeName) }}
          />
        ))}
      </Tabs>
    </PreloadedTabsContext>
  )
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles()
  const selectedRouteName = state.routes[state.index]?.name
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
          navigation={navigation}
        />
      ))}
    </View>
  )
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number]
  isSelected: boolean
}

const TabButton = memo(function TabButton({
  tab: { routeName, labelKey, icon },
  isSelected,
  navigation,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const color = isSelected ? 'primary' : 'textSecondary'
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={styles.tab}
      onPress={() => navigation.navigate(routeName)}
    >
      <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
      </View>
      <Text
        variant="micro"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {t(`shell.tabs.${labelKey}`)}
      </Text>
    </Touchable>
  )
})

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  selectedPill: { backgroundColor: colors.primaryContainer },
}))
