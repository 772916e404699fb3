export { MoreScreen as default } from '@/features/more/components/more-screen'
