/** The `updatedAt` of a row that the server has not stored yet. */
export const NEVER_EDITED = new Date(0).toISOString()

/** Never earlier than the row's last edit, so that a slow device clock cannot lose an edit. */
export function createEditTimestamp(row: { updatedAt: string }): string {
  return new Date(Math.max(Date.now(), Date.parse(row.updatedAt))).toISOString()
}

/** An edit holds only these fields, so that it cannot undo another device's changes. */
export function pickChangedFields<T extends object>(previous: T, next: T): Partial<T> {
  const changes: Partial<T> = {}
  for (const key of Object.keys(next) as (keyof T)[]) {
    if (JSON.stringify(previous[key]) !== JSON.stringify(next[key])) changes[key] = next[key]
  }
  return changes
}

export function hasChanges(changes: object): boolean {
  return Object.keys(changes).length > 0
}

export function applyEdit<Row>(row: Row, { editedAt, ...fields }: { editedAt: string }): Row {
  return { ...row, ...fields, updatedAt: editedAt }
}
