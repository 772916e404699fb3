export { InvoicesScreen as default } from '@/features/invoices/components/invoices-screen'
