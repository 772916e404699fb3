import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { ColorField } from '@/components/fields/color-field'
import { Field } from '@/components/fields/field'
import { TextField } from '@/components/fields/text-field'
import type { FormFields } from '@/components/hooks/use-form'
import { Row } from '@/components/layout/flex'
import { ConfirmSheet } from '@/components/sheets/confirm-sheet'
import { FormSheet, useSheetForm } from '@/components/sheets/form-sheet'
import { useOpenSheet, useSheetControls } from '@/components/sheets/sheet-provider'
import { IconCircle } from '@/components/ui/icon-circle'
import { useShowToast } from '@/components/ui/toast'
import { Touchable } from '@/components/ui/touchable'
import { CATEGORY_ICONS, type EntryType, MAX_CATEGORY_NAME_LENGTH } from '@/db/schema'
import { useCommand } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'
import { ACCENTS, TOUCH_TARGET } from '@/lib/theme'

import { type CategoryDraft, categorySchema } from '../category-form'
import {
  createCategory,
  editCategory,
  type RankedCategory,
  removeCategory,
} from '../category-service'
import { useCategoryName } from '../use-categories'

const NEW_CATEGORY_DRAFT: CategoryDraft = { name: '', icon: 'pricetag', color: ACCENTS.blue.light }

function CategoryFields({ form }: { form: FormFields<CategoryDraft> }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <TextField
        label={t('categories.name')}
        maxLength={MAX_CATEGORY_NAME_LENGTH}
        {...form.getFieldProps('name')}
      />
      <ColorField {...form.getFieldProps('color')} />
      <Field label={t('categories.icon')}>
        <Row role="radiogroup" style={styles.iconGrid}>
          {CATEGORY_ICONS.map((icon) => {
            const isSelected = icon === form.draft.icon
            return (
              <Touchable
                key={icon}
                role="radio"
                aria-label={t(`categories.icons.${icon}`)}
                aria-checked={isSelected}
                style={styles.iconCell}
                onPress={() => form.updateDraft({ icon })}
              >
                <IconCircle
                  icon={icon}
                  accent={isSelected ? form.draft.color : ACCENTS.grey.light}
                  isFilled={isSelected}
                />
              </Touchable>
            )
          })}
        </Row>
      </Field>
    </>
  )
}

export function NewCategorySheet({
  kind,
  onCreate,
}: {
  kind: EntryType
  onCreate?: (categoryId: string) => void
}): ReactNode {
  const { t } = useTranslation()
  const { id: bookId } = useActiveBook()
  const saveCategory = useCommand(createCategory)
  const form = useSheetForm({
    initialDraft: NEW_CATEGORY_DRAFT,
    schema: categorySchema,
    onSubmit: (draft) => saveCategory({ ...draft, bookId, kind }).then(onCreate),
  })
  return (
    <FormSheet title={t(`categories.newTitles.${kind}`)} form={form}>
      <CategoryFields form={form} />
    </FormSheet>
  )
}

export function EditCategorySheet({ category }: { category: RankedCategory }): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const showToast = useShowToast()
  const { closeSheet } = useSheetControls()
  const name = useCategoryName()(category)
  const saveCategory = useCommand(editCategory)
  const deleteOrArchive = useCommand(removeCategory)
  const form = useSheetForm({
    initialDraft: { name, icon: category.icon, color: category.color },
    schema: categorySchema,
    onSubmit: (draft) => saveCategory({ category, draft }),
  })
  const removal = category.entryCount > 0 ? 'archive' : 'delete'

  async function applyRemoval(): Promise<void> {
    const outcome = await deleteOrArchive(category)
    showToast(t(`categories.outcomes.${outcome}`, { name }))
    closeSheet()
  }

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        title={t(`categories.${removal}Title`, { name })}
        message={t(`categories.${removal}Message`)}
        confirmLabel={t(`common.${removal}`)}
        isDestructive={removal === 'delete'}
        onConfirm={applyRemoval}
      />,
    )
  }

  return (
    <FormSheet
      title={t('categories.edit')}
      form={form}
      deleteAction={{ label: t('categories.delete'), onPress: confirmRemoval }}
    >
      <CategoryFields form={form} />
    </FormSheet>
  )
}

const styles = StyleSheet.create({
  iconGrid: { flexWrap: 'wrap' },
  iconCell: {
    width: '16.66%',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
