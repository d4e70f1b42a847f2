import { NetworkError } from '@/lib/api/errors'
import type { Outbox } from '@/lib/outbox/outbox'
import type { OutboxEntry } from '@/lib/outbox/types'

/** A report needs the pet to exist, and must not publish a field that the owner has hidden. */
function isPrerequisite({ operation }: OutboxEntry): boolean {
  if (operation.type !== 'updatePet') return operation.type === 'createPet'
  return Object.keys(operation.body.publicFieldChanges ?? {}).length > 0
}

/** Sends the pet's queued create and public-field changes. Rejects if an attempt fails. */
export function waitForReportPrerequisites(outbox: Outbox, petId: string): Promise<void> {
  void outbox.retryNow()
  return new Promise((resolve, reject) => {
    const unsubscribe = outbox.store.subscribe(checkEntries)
    checkEntries()

    function checkEntries(): void {
      const entries = outbox.store
        .getState()
        .entries.filter(({ operation, rejection }) => operation.petId === petId && !rejection)
      const isWaiting = entries.some(isPrerequisite)
      // retryNow sets retryAt to 0, so any other value comes from a new failure.
      const failure = entries.find(entry => entry.failure?.retryAt)?.failure
      if (isWaiting && !failure) return

      unsubscribe()
      if (!isWaiting) return resolve()
      const message = `Queued operation for petId=${petId} failed`
      reject(failure?.cause === 'network' ? new NetworkError(message) : new Error(message))
    }
  })
}
