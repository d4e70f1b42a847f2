import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'

import { Button, FormTextField } from '@/components/ui'
import { foundPetText } from '@/i18n/found-pet'
import { parseTagCode } from '@/lib/tag-code'
import { useServices } from '@/providers/ServicesProvider'
import { layout } from '@/theme'

export function CodeEntryForm({ onSubmit }: { onSubmit: (code: string) => void }): ReactNode {
  const { http } = useServices()
  const { label, placeholder, hint, malformed, submit } = foundPetText.codeEntry
  const form = useForm({ defaultValues: { text: '' } })
  const submitCode = form.handleSubmit(({ text }) => {
    const code = parseTagCode(text, http.baseUrl)
    if (code) onSubmit(code)
    else form.setError('text', { message: malformed })
  })

  return (
    <View style={layout.stack}>
      <FormTextField
        control={form.control}
        name="text"
        label={label}
        hint={hint}
        placeholder={placeholder}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => void submitCode()}
      />
      <Button variant="outlined" icon={Search} label={submit} onPress={() => void submitCode()} />
    </View>
  )
}
