import type { paths } from '@/lib/api/schema'

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'
type Content<T> = T extends { content: infer ByMediaType } ? ByMediaType[keyof ByMediaType] : void

type RouteHandler<Operation> = Operation extends {
  parameters: { path?: infer Path; query?: infer Query }
  requestBody?: infer Body
  responses: infer Responses
}
  ? (request: {
      path: Path
      query: Record<keyof Query, string | undefined>
      body: Content<Body>
    }) => Content<Responses[Extract<keyof Responses, 200 | 201 | 204>]>
  : never

/** Handlers by path template and method, typed by the generated schema. */
export type Routes = { [Path in keyof paths]?: { [M in Method]?: RouteHandler<paths[Path][M]> } }

/** A handler throws it to answer 404. */
export class RowNotFoundError extends Error {}

export function getRow<Row>(table: Map<string, Row>, id: string): Row {
  const row = table.get(id)
  if (!row) throw new RowNotFoundError(`No row with id=${id}`)
  return row
}
