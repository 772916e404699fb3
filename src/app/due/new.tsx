export { NewDueScreen as default } from '@/features/dues/components/due-form-screen'
