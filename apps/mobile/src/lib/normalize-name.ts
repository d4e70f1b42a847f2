/** Returns a key that is equal for names that differ only in case, spacing or Unicode form. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase()
}
