import type { ReactNode } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { View } from 'react-native'

import { Chip, Field, ListGroup, SegmentedControl, SwitchRow } from '@/components/ui'
import { petFormText } from '@/i18n/pet-form'
import { petText } from '@/i18n/pets'
import { toggleItem } from '@/lib/lists'
import type { PetFormValues } from '@/lib/pets/form-values'
import { PUBLIC_FIELDS } from '@/lib/pets/public-fields'
import { layout } from '@/theme'

export function SexField(): ReactNode {
  const { control } = useFormContext<PetFormValues>()
  const { field } = useController({ control, name: 'sex' })
  return (
    <Field label={petFormText.sex}>
      <SegmentedControl
        label={petFormText.sex}
        values={['male', 'female', 'unknown']}
        valueLabels={petText.sexes}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </Field>
  )
}

export function TemperamentField(): ReactNode {
  const { control } = useFormContext<PetFormValues>()
  const { field } = useController({ control, name: 'temperamentTags' })
  const tags = new Set([...petFormText.temperamentTags, ...field.value])
  return (
    <Field label={petFormText.temperament}>
      <View style={layout.wrap}>
        {[...tags].map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={field.value.includes(tag)}
            onPress={() => field.onChange(toggleItem(field.value, tag))}
          />
        ))}
      </View>
    </Field>
  )
}

export function PublicFieldSwitches(): ReactNode {
  const { control } = useFormContext<PetFormValues>()
  const { field } = useController({ control, name: 'publicFields' })
  return (
    <Field label={petFormText.publicFieldsTitle} hint={petFormText.publicFieldsHint}>
      <ListGroup>
        {PUBLIC_FIELDS.map(name => (
          <SwitchRow
            key={name}
            label={petFormText.publicFields[name]}
            isOn={field.value.includes(name)}
            onChange={() => field.onChange(toggleItem(field.value, name))}
          />
        ))}
      </ListGroup>
    </Field>
  )
}
