import Camera from 'lucide-react-native/icons/camera'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState, type ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { PhotoPickerSheet } from '@/components/photos/PhotoPickerSheet'
import { Button, Field } from '@/components/ui'
import { AttachmentImage } from '@/components/vet/AttachmentImage'
import { vetText } from '@/i18n/vet'
import { generateId } from '@/lib/ids'
import type { RecordFormValues } from '@/lib/vet/record-form'
import { layout } from '@/theme'

export function AttachmentField({ control }: { control: Control<RecordFormValues> }): ReactNode {
  const { value: attachment, onChange } = useController({ control, name: 'attachment' }).field
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  return (
    <Field label={vetText.attachment.label} hint={vetText.attachment.hint}>
      {attachment && <AttachmentImage {...attachment} size="large" />}
      <View style={layout.wrap}>
        <Button
          isCompact
          variant="tonal"
          icon={Camera}
          label={attachment ? vetText.attachment.replace : vetText.attachment.add}
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
        />
        {attachment && (
          <Button
            isCompact
            variant="tonal"
            icon={ImageOff}
            label={vetText.attachment.remove}
            onPress={() => onChange(null)}
            style={styles.button}
          />
        )}
      </View>
      {isPickerOpen && (
        <PhotoPickerSheet
          title={vetText.attachment.add}
          onPick={([pickedPhoto]) => onChange({ photoId: generateId(), pickedPhoto })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
