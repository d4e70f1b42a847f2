import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'

import { useAnnouncement } from '@/hooks/use-announcement'

import { Notice } from './Notice'

/** An error that belongs to the whole form, such as "Offline — try again". */
export function FormError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message)
  if (!message) return null
  return <Notice role="alert" tone="error" icon={CircleAlert} message={message} />
}
