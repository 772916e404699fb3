import type { ReactNode } from 'react'

import { IconCircle } from '@/components/ui/icon-circle'
import type { Category } from '@/db/schema'

export function CategoryIcon({ category }: { category: Category }): ReactNode {
  return <IconCircle icon={category.icon} accent={category.color} />
}
