export { TabsLayout as default } from '@/features/shell/components/tabs-layout'
