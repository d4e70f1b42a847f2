import { hashKey, type QueryKey } from '@tanstack/react-query'

import type { UserStorage } from '@/lib/user-storage'

const KEY_PREFIX = 'query:'
// Android cannot read a value above 2 MB, and a row's JSON can reach 7 kB.
const ROWS_PER_PAGE = 250

interface StoredQuery {
  queryKey: QueryKey
  data: unknown
}

interface StoredPage extends StoredQuery {
  pageIndex: number
  pageCount: number
}

function getPageKey(queryKey: QueryKey, pageIndex: number): string {
  return `${KEY_PREFIX}${hashKey(queryKey)}:${pageIndex}`
}

function listPageKeys(queryKey: QueryKey, pageCount: number): string[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => getPageKey(queryKey, pageIndex))
}

function splitIntoPages(data: unknown): unknown[] {
  if (data === undefined) return []
  if (!Array.isArray(data) || data.length === 0) return [data]
  return Array.from({ length: Math.ceil(data.length / ROWS_PER_PAGE) }, (_, index): unknown =>
    data.slice(index * ROWS_PER_PAGE, (index + 1) * ROWS_PER_PAGE)
  )
}

/** Stores each query's data under keys of its own, a long list in several pages. */
export class QueryStorage {
  private readonly pageCountByQuery = new Map<string, number>()

  constructor(private readonly storage: UserStorage) {}

  /** Omits a query with an unreadable page, since the server can supply it again. */
  async listQueries(): Promise<StoredQuery[]> {
    const storedPages = await this.storage.listReadableValues<StoredPage>(KEY_PREFIX)
    const dataByKey = new Map(
      storedPages.map(({ queryKey, pageIndex, data }) => [getPageKey(queryKey, pageIndex), data])
    )
    const queries: StoredQuery[] = []
    for (const { queryKey, data, pageIndex, pageCount } of storedPages) {
      if (pageIndex !== 0) continue
      this.pageCountByQuery.set(hashKey(queryKey), pageCount)
      const pages = listPageKeys(queryKey, pageCount).map(key => dataByKey.get(key))
      if (pages.includes(undefined)) continue
      queries.push({ queryKey, data: pageCount === 1 ? data : pages.flat() })
    }
    return queries
  }

  /** Removes the query if `data` is undefined. */
  async writeQuery(queryKey: QueryKey, data: unknown): Promise<void> {
    const pages = splitIntoPages(data).map<StoredPage>((pageData, pageIndex, { length }) => ({
      queryKey,
      pageIndex,
      pageCount: length,
      data: pageData,
    }))
    const previousPageCount = this.pageCountByQuery.get(hashKey(queryKey)) ?? 0
    this.pageCountByQuery.set(hashKey(queryKey), pages.length)
    // Storage runs calls in order, so this removal cannot follow a later write of the same page.
    await Promise.all([
      this.storage.setValues(
        Object.fromEntries(pages.map(page => [getPageKey(queryKey, page.pageIndex), page]))
      ),
      this.storage.removeValues(listPageKeys(queryKey, previousPageCount).slice(pages.length)),
    ])
  }
}
