import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { type ReactNode, use, useMemo } from 'react'

import { useTheme } from '@/components/theme/appearance'
import { ActiveBookContext } from '@/features/books/use-books'

const ROUTES_THAT_NEED_A_BOOK = [
  '(tabs)',
  'entry/new',
  'entry/[id]',
  'books',
  'categories',
  'dues',
  'due/new',
  'due/[id]',
  'party/[dueId]',
  'invoice/new',
  'invoice/[id]/index',
  'invoice/[id]/edit',
  'seller-profile',
  'export',
  'import',
  'backup',
  'restore',
  'settings',
  'pro',
]

export function RootStack(): ReactNode {
  const { scheme, colors } = useTheme()
  const hasBook = use(ActiveBookContext) !== null
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }
  }, [scheme, colors])

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasBook}>
          {ROUTES_THAT_NEED_A_BOOK.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasBook}>
          <Stack.Screen name="onboarding/index" />
          <Stack.Screen name="onboarding/restore" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  )
}
