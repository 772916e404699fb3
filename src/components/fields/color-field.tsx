import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { ACCENT_NAMES, ACCENTS, SPACE, TOUCH_TARGET } from '@/lib/theme'

import type { FieldProps } from '../hooks/use-form'
import { Row } from '../layout/flex'
import { useTheme } from '../theme/appearance'
import { Icon } from '../ui/icon'
import { Circle } from '../ui/icon-circle'
import { Touchable } from '../ui/touchable'
import { Field } from './field'

export function ColorField({ value, onChange }: FieldProps<string>): ReactNode {
  const { t } = useTranslation()
  const { getAccent } = useTheme()
  return (
    <Field label={t('common.color')}>
      <Row role="radiogroup" style={styles.swatches}>
        {ACCENT_NAMES.map((name) => {
          const color = ACCENTS[name].light
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`common.colors.${name}`)}
              aria-checked={color === value}
              style={styles.swatch}
              onPress={() => onChange(color)}
            >
              <Circle size={34} color={getAccent(color)}>
                {color === value && <Icon name="checkmark" color="surface" />}
              </Circle>
            </Touchable>
          )
        })}
      </Row>
    </Field>
  )
}

const styles = StyleSheet.create({
  swatches: { marginHorizontal: -SPACE.sm },
  swatch: { flex: 1, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
})
