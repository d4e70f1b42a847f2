import { zodResolver } from '@hookform/resolvers/zod'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { Button, FormScrollView, SubmitButton } from '@/components/ui'
import { useDeleteVetRecord, useSaveVetRecord } from '@/hooks/api/use-vet'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { vetText } from '@/i18n/vet'
import { recordFormSchema, type RecordFormValues } from '@/lib/vet/record-form'
import type { VetRecord } from '@/lib/vet/types'
import { requestConfirmation } from '@/store/confirmation-store'
import { showErrorToast, showToast } from '@/store/toast-store'

import { RecordFields } from './RecordFields'

interface RecordFormProps {
  petId: string
  /** Undefined for a new record. */
  record: VetRecord | undefined
  defaultValues: RecordFormValues
  notice?: ReactNode
  onDone: () => void
}

export function RecordForm({
  petId,
  record,
  defaultValues,
  notice,
  onDone,
}: RecordFormProps): ReactNode {
  const form = useForm({ resolver: zodResolver(recordFormSchema), defaultValues })
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty)
  const saveRecord = useSaveVetRecord(petId, record)
  const deleteRecord = useDeleteVetRecord()
  const submission = useFormSubmit(form, async values => {
    await saveRecord.mutateAsync(values)
    closeForm(vetText.recordSaved)
  })

  function closeForm(toastMessage: string): void {
    showToast(toastMessage)
    allowLeaving()
    onDone()
  }

  async function confirmDeletion(savedRecord: VetRecord): Promise<void> {
    const dialog = vetText.deleteDialog(savedRecord.title, savedRecord.attachmentPhotoId !== null)
    if (!(await requestConfirmation(dialog))) return
    await deleteRecord.mutateAsync(savedRecord)
    closeForm(vetText.recordDeleted)
  }

  return (
    <FormScrollView
      submitCount={submission.submitCount}
      footer={<SubmitButton submission={submission} />}
    >
      {notice}
      <RecordFields control={form.control} />
      {record && (
        <Button
          variant="dangerOutlined"
          icon={Trash}
          label={vetText.deleteRecord}
          onPress={() => void confirmDeletion(record).catch(showErrorToast)}
        />
      )}
    </FormScrollView>
  )
}
