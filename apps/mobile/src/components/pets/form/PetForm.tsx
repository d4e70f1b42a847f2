import { zodResolver } from '@hookform/resolvers/zod'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { Button, FormError, FormScrollView } from '@/components/ui'
import { useDeletePet, useSavePet } from '@/hooks/api/use-pets'
import { useIsOnline } from '@/hooks/use-connectivity'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { commonText } from '@/i18n/common'
import { petFormText } from '@/i18n/pet-form'
import type { Pet } from '@/lib/api/types'
import {
  buildFormValues,
  petFormSchema,
  publishesContactDetails,
  type PetFormValues,
} from '@/lib/pets/form-values'
import { requestConfirmation } from '@/store/confirmation-store'
import { showErrorToast, showToast } from '@/store/toast-store'

import { PetFields } from './PetFields'

interface PetFormProps {
  /** Undefined for a new pet. */
  pet: Pet | undefined
  onSaved: (petId: string) => void
  onDeleted: () => void
}

export function PetForm({ pet, onSaved, onDeleted }: PetFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(petFormSchema),
    defaultValues: buildFormValues(pet),
  })
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty)
  const { submitForm, isSubmitting, submitCount, formError } = useFormSubmit(form, saveValues)
  const savePet = useSavePet(pet)
  const deletePet = useDeletePet()
  const isOnline = useIsOnline()

  async function saveValues(values: PetFormValues): Promise<void> {
    const needsConfirmation = publishesContactDetails(pet, values)
    if (needsConfirmation && !(await requestConfirmation(commonText.contactDetailsDialog))) return

    const petId = await savePet.mutateAsync(values)
    const hidesField = pet?.publicFields.some(field => !values.publicFields.includes(field))
    if (hidesField && !isOnline) showToast(petFormText.hiddenWhenOnline, 'warning')
    else showToast(petFormText.saved(values.name))
    allowLeaving()
    onSaved(petId)
  }

  async function confirmDeletion(savedPet: Pet): Promise<void> {
    if (!(await requestConfirmation(petFormText.deleteDialog(savedPet.name)))) return
    await deletePet.mutateAsync(savedPet)
    if (isOnline) showToast(petFormText.deleted(savedPet.name))
    else showToast(petFormText.deletedWhenOnline, 'warning')
    allowLeaving()
    onDeleted()
  }

  return (
    <FormScrollView
      submitCount={submitCount}
      footer={
        <>
          <FormError message={formError} />
          <Button label={commonText.save} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <PetFields control={form.control} />
      {pet && (
        <Button
          variant="dangerOutlined"
          icon={Trash}
          label={petFormText.deletePet}
          onPress={() => void confirmDeletion(pet).catch(showErrorToast)}
        />
      )}
    </FormScrollView>
  )
}
