import { memo, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Row } from '@/components/layout/flex'
import { OptionSheet } from '@/components/sheets/option-sheet'
import { useOpenSheet, useSheetControls } from '@/components/sheets/sheet-provider'
import { useTheme } from '@/components/theme/appearance'
import { Button } from '@/components/ui/button'
import type { IconName } from '@/components/ui/icon'
import { IconCircle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { Category, EntryType } from '@/db/schema'
import { NewCategorySheet } from '@/features/categories/components/category-sheets'
import {
  useCategories,
  useCategoryName,
  useCategoryOptions,
} from '@/features/categories/use-categories'
import { ACCENTS, MAX_CONTROL_FONT_SCALE, RADIUS, SPACE } from '@/lib/theme'

interface CategoryPickerProps {
  type: EntryType
  selectedId: string | null
  /** Shows one row in place of two. */
  isCompact: boolean
  onSelect: (categoryId: string) => void
}

/** The first `count` categories; a selected one beyond them replaces the last. */
function listVisibleCategories(
  categories: Category[],
  selectedId: string | null,
  count: number,
): Category[] {
  const hiddenSelection = categories.slice(count).find(({ id }) => id === selectedId)
  return hiddenSelection
    ? [...categories.slice(0, count - 1), hiddenSelection]
    : categories.slice(0, count)
}

/** The most used categories as tiles, and one more tile that lists them all. */
export const CategoryPicker = memo(function CategoryPicker({
  type,
  selectedId,
  isCompact,
  onSelect,
}: CategoryPickerProps): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const getName = useCategoryName()
  // An edited entry may keep its archived category.
  const [initialId] = useState(selectedId)
  const { data: allCategories = [] } = useCategories()
  const categories = allCategories.filter(
    ({ id, kind, archived }) => kind === type && (!archived || id === initialId),
  )
  const options = useCategoryOptions(categories)

  function showAllCategories(): void {
    openSheet(
      <OptionSheet
        title={t('categories.all')}
        options={options}
        selectedValue={selectedId}
        footer={<NewCategoryButton type={type} onSelect={onSelect} />}
        onSelect={onSelect}
      />,
    )
  }

  return (
    <Row style={styles.grid}>
      {listVisibleCategories(categories, selectedId, isCompact ? 4 : 7).map((category) => (
        <Tile
          key={category.id}
          label={getName(category)}
          icon={category.icon}
          accent={category.color}
          isSelected={category.id === selectedId}
          isCompact={isCompact}
          onPress={() => onSelect(category.id)}
        />
      ))}
      <Tile
        label={t('entries.types.all')}
        accessibilityLabel={t('categories.all')}
        icon="ellipsis-horizontal"
        accent={ACCENTS.grey.light}
        isCompact={isCompact}
        onPress={showAllCategories}
      />
    </Row>
  )
})

function NewCategoryButton({
  type,
  onSelect,
}: Pick<CategoryPickerProps, 'type' | 'onSelect'>): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const { closeSheet } = useSheetControls()

  function replaceSheet(): void {
    closeSheet()
    openSheet(<NewCategorySheet kind={type} onCreate={onSelect} />)
  }

  return (
    <Button label={t('categories.new')} icon="add" variant="secondary" onPress={replaceSheet} />
  )
}

interface TileProps {
  label: string
  accessibilityLabel?: string
  icon: IconName
  accent: string
  isSelected?: boolean
  isCompact: boolean
  onPress: () => void
}

function Tile({
  label,
  accessibilityLabel = label,
  icon,
  accent,
  isSelected,
  isCompact,
  onPress,
}: TileProps): ReactNode {
  const { getAccent } = useTheme()
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      style={[styles.tile, isCompact && styles.compactTile]}
      onPress={onPress}
    >
      <View style={[styles.ring, isSelected && { borderColor: getAccent(accent) }]}>
        <IconCircle icon={icon} accent={accent} size={isCompact ? 38 : 46} isFilled={isSelected} />
      </View>
      <Text
        variant="micro"
        weight={isSelected ? 'semibold' : 'regular'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', rowGap: SPACE.xs, marginHorizontal: -SPACE.md },
  tile: { width: '25%', alignItems: 'center' },
  compactTile: { width: '20%' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
})
