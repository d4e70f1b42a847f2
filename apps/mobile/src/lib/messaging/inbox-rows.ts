import type { InboxThread } from './threads'

export type InboxRow = { key: string } & (
  | { type: 'petHeading'; petId: string; petName: string }
  | { type: 'helpedHeading' }
  | { type: 'thread'; thread: InboxThread; isFirst: boolean; isLast: boolean }
)

function buildGroup(heading: InboxRow, threads: InboxThread[]): InboxRow[] {
  if (threads.length === 0) return []
  const rows = threads.map<InboxRow>((thread, index) => ({
    // An owner who tests their own tag is in one thread under both roles.
    key: `${thread.viewerRole}:${thread.id}`,
    type: 'thread',
    thread,
    isFirst: index === 0,
    isLast: index === threads.length - 1,
  }))
  return [heading, ...rows]
}

/** Flattens `threads`, newest first, to one group per pet and then those as a finder. */
export function buildInboxRows(threads: InboxThread[]): InboxRow[] {
  const groupsByPetId = new Map<string, { petName: string; threads: InboxThread[] }>()
  for (const thread of threads) {
    if (thread.viewerRole !== 'owner') continue
    const group = groupsByPetId.get(thread.petId) ?? { petName: thread.petName, threads: [] }
    group.threads.push(thread)
    groupsByPetId.set(thread.petId, group)
  }

  const petRows = [...groupsByPetId].flatMap(([petId, group]) =>
    buildGroup({ key: petId, type: 'petHeading', petId, petName: group.petName }, group.threads)
  )
  const finderThreads = threads.filter(thread => thread.viewerRole === 'finder')
  return [...petRows, ...buildGroup({ key: 'helped', type: 'helpedHeading' }, finderThreads)]
}
