import type { ReactNode } from 'react'
import { useFormContext } from 'react-hook-form'

import { FormTextField } from '@/components/ui'
import type { FormTextFieldProps } from '@/components/ui/FormTextField'
import type { PetFormValues } from '@/lib/pets/form-values'

type PetTextFieldProps = Omit<FormTextFieldProps<PetFormValues>, 'control'>

/** Returns the text fields that the form shows for `values`, from top to bottom. */
function listTextFields({ species, ageMode }: PetFormValues): PetTextFieldProps['name'][] {
  return [
    'name',
    ...(species === 'other' ? (['speciesOther'] as const) : []),
    'breed',
    ...(ageMode === 'estimate' ? (['estimateYears', 'estimateMonths'] as const) : []),
    'colour',
    'temperamentNote',
    'medicalAlertPublic',
    'microchipNumber',
  ]
}

/** A text field whose return key moves to the next one. */
export function PetTextField(props: PetTextFieldProps): ReactNode {
  const { control, getValues, setFocus } = useFormContext<PetFormValues>()

  function focusNextField(): void {
    const fieldNames = listTextFields(getValues())
    const nextFieldName = fieldNames[fieldNames.indexOf(props.name) + 1]
    if (nextFieldName) setFocus(nextFieldName)
  }

  return (
    <FormTextField
      control={control}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={focusNextField}
      {...props}
    />
  )
}
