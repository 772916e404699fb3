export { CategoriesScreen as default } from '@/features/categories/components/categories-screen'
