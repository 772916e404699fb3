export { InvoiceScreen as default } from '@/features/invoices/components/invoice-screen'
