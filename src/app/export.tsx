export { ExportScreen as default } from '@/features/export/components/export-screen'
