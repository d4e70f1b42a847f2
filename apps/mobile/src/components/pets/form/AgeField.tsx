import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { DateField, Field, FormTextField, Pill, SegmentedControl } from '@/components/ui'
import { petFormText } from '@/i18n/pet-form'
import { formatAge } from '@/lib/age'
import { layout, spacing } from '@/theme'

import type { PetFieldProps } from './types'

function BirthDateField({ control }: PetFieldProps): ReactNode {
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

function EstimateFields({ control }: PetFieldProps): ReactNode {
  return (
    <View style={styles.estimate}>
      <View style={layout.fill}>
        <FormTextField
          control={control}
          name="estimateYears"
          label={petFormText.years}
          inputMode="decimal"
        />
      </View>
      <View style={layout.fill}>
        <FormTextField
          control={control}
          name="estimateMonths"
          label={petFormText.months}
          inputMode="numeric"
        />
      </View>
    </View>
  )
}

export function AgeField({ control }: PetFieldProps): ReactNode {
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
      {field.value === 'birthDate' ? (
        <BirthDateField control={control} />
      ) : (
        <EstimateFields control={control} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ estimate: { flexDirection: 'row', gap: spacing.md } })
