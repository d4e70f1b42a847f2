import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { Operation } from '@/lib/outbox/operations'
import type { VetOperation } from '@/lib/outbox/vet-operations'
import { buildPetsQuery } from '@/lib/pets/query'
import { buildRemotePhotoSource } from '@/lib/remote-photo-source'
import type { Session } from '@/lib/session/session'
import { buildVetInfoQuery, buildVetRecordsQuery } from '@/lib/vet/queries'
import { useServices } from '@/providers/ServicesProvider'
import { useSession } from '@/providers/SessionProvider'
import type { Services } from '@/services'

import { useIsForeground, useIsOnline } from './use-connectivity'
import { useQueuedOperations } from './use-outbox'
import { THUMBNAIL_WIDTH } from './use-photo-source'

const STALE_TIME_MS = 5 * 60_000
// Bounds the download on a new phone. An older attachment is cached when it is opened.
const MAX_ATTACHMENT_COUNT_PER_PET = 20
const ATTACHMENT_WIDTHS = [THUMBNAIL_WIDTH, 2048] as const

/** Returns the photo ids of the pet's most recently edited attachments. */
async function prefetchRows({ api, queryClient }: Session, petId: string): Promise<string[]> {
  const [records] = await Promise.all([
    queryClient.fetchQuery({ ...buildVetRecordsQuery(api, petId), staleTime: STALE_TIME_MS }),
    queryClient.fetchQuery({ ...buildVetInfoQuery(api, petId), staleTime: STALE_TIME_MS }),
  ])
  return [...records]
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .flatMap(record => record.attachmentPhotoId ?? [])
    .slice(0, MAX_ATTACHMENT_COUNT_PER_PET)
}

/** Works on one pet or image at a time, which leaves the connection free for the open screen. */
async function prefetchVetData(
  { http, imageCache }: Services,
  session: Session,
  petIds: string[],
  signal: AbortSignal
): Promise<void> {
  const photoIds: string[] = []
  for (const petId of petIds) {
    if (signal.aborted) return
    // The next reconnect or return to the foreground repeats whatever fails here.
    photoIds.push(...(await prefetchRows(session, petId).catch(() => [])))
  }
  for (const width of ATTACHMENT_WIDTHS) {
    for (const photoId of photoIds) {
      if (signal.aborted) return
      const source = buildRemotePhotoSource(http.baseUrl, session.api, photoId, width)
      await imageCache.cacheImage(source).catch(() => undefined)
    }
  }
}

function isAttachmentEdit(operation: Operation): operation is VetOperation {
  return operation.type === 'updateVetRecord' && Boolean(operation.body.attachmentPhotoId)
}

/** Keeps every pet's vet data on the device, so that it opens at a clinic with no signal. */
export function useVetPrefetch(): void {
  const services = useServices()
  const session = useSession()
  const { data: petIds } = useQuery({
    ...buildPetsQuery(session.api),
    select: pets => pets.map(pet => pet.id),
  })
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()
  // A sent attachment loses its local file, so it must be cached in turn.
  const attachmentEdits = useQueuedOperations(isAttachmentEdit)

  useEffect(() => {
    if (!petIds || !isForeground) return
    const controller = new AbortController()
    void prefetchVetData(services, session, petIds, controller.signal)
    return () => controller.abort()
  }, [isForeground, isOnline, petIds, attachmentEdits, services, session])
}
