export { ProScreen as default } from '@/features/pro/components/pro-screen'
