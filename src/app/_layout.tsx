export { CrashScreen as ErrorBoundary } from '@/features/shell/components/crash-screen'
export { RootLayout as default } from '@/features/shell/components/root-layout'
