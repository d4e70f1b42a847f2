export interface Move {
  name: 'start' | 'earlier' | 'later' | 'end'
  toIndex: number
}

/** Unknown ids are ignored, and unlisted rows keep their order at the end. */
export function sortByIds<T extends { id: string }>(rows: T[], ids: string[]): T[] {
  const indexById = new Map(ids.map((id, index) => [id, index]))
  const getIndex = ({ id }: T): number => indexById.get(id) ?? ids.length
  return [...rows].sort((first, second) => getIndex(first) - getIndex(second))
}

/** Returns the moves that change the position of the item at `index`. */
export function listMoves(index: number, itemCount: number): Move[] {
  const moves: Move[] = [
    { name: 'start', toIndex: 0 },
    { name: 'earlier', toIndex: index - 1 },
    { name: 'later', toIndex: index + 1 },
    { name: 'end', toIndex: itemCount - 1 },
  ]
  return moves.filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < itemCount)
}

/** Moves `movedId` to the index of `targetId`, which shifts towards the vacated index. */
export function moveId(ids: string[], movedId: string, targetId: string): string[] {
  const reorderedIds = ids.filter(id => id !== movedId)
  reorderedIds.splice(ids.indexOf(targetId), 0, movedId)
  return reorderedIds
}
