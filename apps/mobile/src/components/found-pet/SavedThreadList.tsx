import type { ReactNode } from 'react'

import { ListGroup } from '@/components/ui'
import { useSavedThreads } from '@/hooks/use-saved-threads'
import { foundPetText } from '@/i18n/found-pet'

import { SavedThreadRow } from './SavedThreadRow'

export function SavedThreadList(): ReactNode {
  const savedThreads = useSavedThreads()
  if (savedThreads.length === 0) return null
  return (
    <ListGroup title={foundPetText.savedThreads.title}>
      {savedThreads.map(savedThread => (
        <SavedThreadRow key={savedThread.threadToken} savedThread={savedThread} />
      ))}
    </ListGroup>
  )
}
