export { DuesScreen as default } from '@/features/dues/components/dues-screen'
