import { zodResolver } from '@hookform/resolvers/zod'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { FormProvider, useForm } from 'react-hook-form'

import { PetUnavailableReason } from '@/components/pets/PetUnavailable'
import { Button, FormScrollView, SubmitButton } from '@/components/ui'
import { useDeletePet, usePet, useSavePet } from '@/hooks/api/use-pets'
import { useIsOnline } from '@/hooks/use-connectivity'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { commonText } from '@/i18n/common'
import { outboxText } from '@/i18n/outbox'
import { petFormText } from '@/i18n/pet-form'
import type { Pet } from '@/lib/api/types'
import {
  buildFormValues,
  petFormSchema,
  publishesContactDetails,
  type PetFormValues,
} from '@/lib/pets/form-values'
import { useServices } from '@/providers/ServicesProvider'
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
  const submission = useFormSubmit(form, saveValues)
  const savePet = useSavePet(pet)
  const deletePet = useDeletePet()
  const isOnline = useIsOnline()
  const { haptics } = useServices()
  const isDeletedElsewhere = !usePet(pet?.id) && pet !== undefined && deletePet.isIdle
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty && !isDeletedElsewhere)

  async function saveValues(values: PetFormValues): Promise<void> {
    const needsConfirmation = publishesContactDetails(pet, values)
    if (needsConfirmation && !(await requestConfirmation(commonText.contactDetailsDialog))) return

    const { petId, hidesPublicDetails } = await savePet.mutateAsync(values)
    // A new pet's profile is the confirmation. A toast would cover its notification prompt.
    if (!pet) haptics.playEffect('success')
    else if (hidesPublicDetails && !isOnline) showToast(outboxText.publicUntilSent, 'warning')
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

  if (isDeletedElsewhere) return <PetUnavailableReason />
  return (
    <FormScrollView
      submitCount={submission.submitCount}
      footer={<SubmitButton submission={submission} />}
    >
      <FormProvider {...form}>
        <PetFields />
      </FormProvider>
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
