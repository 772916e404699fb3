export { EditEntryScreen as default } from '@/features/entries/components/entry-screen'
