export { NewEntryScreen as default } from '@/features/entries/components/entry-screen'
