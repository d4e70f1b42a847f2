import type { ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'

import { FormTextField, OptionGrid } from '@/components/ui'
import { RECORD_ICONS } from '@/components/vet/record-icons'
import { vetText } from '@/i18n/vet'
import type { RecordFormValues } from '@/lib/vet/record-form'
import { VET_RECORD_TYPES } from '@/lib/vet/types'

import { AttachmentField } from './AttachmentField'
import { RecordDateFields } from './RecordDateFields'

const TYPE_OPTIONS = VET_RECORD_TYPES.map(value => ({
  value,
  label: vetText.types[value],
  icon: RECORD_ICONS[value],
}))

export function RecordFields({ control }: { control: Control<RecordFormValues> }): ReactNode {
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field
  return (
    <>
      <OptionGrid
        label={vetText.fields.type}
        options={TYPE_OPTIONS}
        selectedValue={type}
        onSelect={setType}
      />
      <FormTextField
        control={control}
        name="title"
        label={vetText.fields.title}
        placeholder={vetText.titleExamples[type]}
        returnKeyType="done"
      />
      <RecordDateFields control={control} />
      <FormTextField multiline control={control} name="notes" label={vetText.fields.notes} />
      <AttachmentField control={control} />
    </>
  )
}
