import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/data/empty-state'
import { ListRow, type ListRowProps } from '@/components/data/list-row'
import { QueryView } from '@/components/data/query-view'
import { RowCard } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { ScrollBody, StackScreen } from '@/components/layout/stack-screen'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { Button } from '@/components/ui/button'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useActionWithToast } from '@/components/ui/toast'
import { ENTRY_TYPES, type EntryType } from '@/db/schema'
import { useCommand } from '@/db/use-database'

import type { RankedCategory } from '../category-service'
import { updateCategory } from '../category-store'
import { useCategories, useCategoryName } from '../use-categories'
import { CategoryIcon } from './category-icon'
import { EditCategorySheet, NewCategorySheet } from './category-sheets'

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const categoriesQuery = useCategories()
  const [kind, setKind] = useState<EntryType>('expense')
  return (
    <StackScreen
      title={t('categories.title')}
      footer={
        <Button
          label={t('categories.new')}
          icon="add"
          onPress={() => openSheet(<NewCategorySheet kind={kind} />)}
        />
      }
    >
      <ScrollBody>
        <SegmentedControl
          options={ENTRY_TYPES}
          value={kind}
          getLabel={(type) => t(`entries.types.${type}`)}
          onChange={setKind}
        />
        <QueryView query={categoriesQuery}>
          {(categories) => (
            <CategoryList categories={categories.filter((category) => category.kind === kind)} />
          )}
        </QueryView>
      </ScrollBody>
    </StackScreen>
  )
}

function CategoryList({ categories }: { categories: RankedCategory[] }): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const getName = useCategoryName()
  const update = useActionWithToast(useCommand(updateCategory))
  const activeCategories = categories.filter((category) => !category.archived)
  const archivedCategories = categories.filter((category) => category.archived)

  function getRowProps(category: RankedCategory): ListRowProps {
    return {
      title: getName(category),
      subtitle: t('entries.count', { count: category.entryCount }),
      leading: <CategoryIcon category={category} />,
    }
  }

  return (
    <>
      {activeCategories.length === 0 ? (
        <EmptyState
          icon="pricetags-outline"
          title={t('categories.emptyTitle')}
          message={t('categories.emptyMessage')}
        />
      ) : (
        <RowCard>
          {activeCategories.map((category) => (
            <ListRow
              key={category.id}
              {...getRowProps(category)}
              hasChevron
              onPress={() => openSheet(<EditCategorySheet category={category} />)}
            />
          ))}
        </RowCard>
      )}
      {archivedCategories.length > 0 && (
        <Section title={t('common.archived')}>
          <RowCard>
            {archivedCategories.map((category) => (
              <ListRow
                key={category.id}
                {...getRowProps(category)}
                trailing={
                  <Button
                    label={t('common.unarchive')}
                    accessibilityLabel={`${t('common.unarchive')}: ${getName(category)}`}
                    variant="plain"
                    isCompact
                    onPress={() => update.run({ id: category.id, archived: false })}
                  />
                }
              />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  )
}
