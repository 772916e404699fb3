export { NewInvoiceScreen as default } from '@/features/invoices/components/invoice-editor-screens'
