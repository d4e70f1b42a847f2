export interface Row {
  id: string
}

/** Replaces the row with the same id, or appends `row`. */
export function upsertRow<T extends Row>(rows: T[], row: T): T[] {
  return rows.some(({ id }) => id === row.id) ? updateRow(rows, row.id, () => row) : [...rows, row]
}

export function updateRow<T extends Row>(rows: T[], id: string, update: (row: T) => T): T[] {
  return rows.map(row => (row.id === id ? update(row) : row))
}

export function removeRow<T extends Row>(rows: T[], id: string): T[] {
  return rows.filter(row => row.id !== id)
}
