export { DayBookScreen as default } from '@/features/entries/components/day-book-screen'
