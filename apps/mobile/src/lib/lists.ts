export function toggleItem<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item]
}
