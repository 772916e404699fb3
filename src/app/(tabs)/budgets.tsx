export { BudgetsScreen as default } from '@/features/budgets/components/budgets-screen'
