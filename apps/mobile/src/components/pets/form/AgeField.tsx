import type { ReactNode } from 'react'
import { useController, useFormContext, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { DateField, Field, Pill, SegmentedControl } from '@/components/ui'
import { petFormText } from '@/i18n/pet-form'
import { formatAge } from '@/lib/age'
import type { PetFormValues } from '@/lib/pets/form-values'
import { layout, spacing } from '@/theme'

import { PetTextField } from './PetTextField'

function BirthDateField(): ReactNode {
  const { control } = useFormContext<PetFormValues>()
  const { field, fieldState } = useController({ control, name: 'birthDate' })
  const age = formatAge({ birthDate: field.value })
  return (
    <DateField
      isLabelHidden
      label={petFormText.ageModes.birthDate}
      value={field.value}
      error={fieldState.error?.message}
      maximumDate={new Date()}
      accessory={age && <Pill label={age} />}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  )
}

function EstimateFields(): ReactNode {
  return (
    <View style={styles.estimate}>
      <View style={layout.fill}>
        <PetTextField name="estimateYears" label={petFormText.years} inputMode="decimal" />
      </View>
      <View style={layout.fill}>
        <PetTextField name="estimateMonths" label={petFormText.months} inputMode="numeric" />
      </View>
    </View>
  )
}

export function AgeField(): ReactNode {
  const { control } = useFormContext<PetFormValues>()
  const { field } = useController({ control, name: 'ageMode' })
  const label = petFormText.ageQuestion(useWatch({ control, name: 'name' }).trim())
  return (
    <View style={layout.stack}>
      <Field label={label}>
        <SegmentedControl
          label={label}
          values={['birthDate', 'estimate']}
          valueLabels={petFormText.ageModes}
          selectedValue={field.value}
          onSelect={field.onChange}
        />
      </Field>
      {field.value === 'birthDate' ? <BirthDateField /> : <EstimateFields />}
    </View>
  )
}

const styles = StyleSheet.create({ estimate: { flexDirection: 'row', gap: spacing.md } })
