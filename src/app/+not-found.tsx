export { NotFoundScreen as default } from '@/features/shell/components/not-found-screen'
