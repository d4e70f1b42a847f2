import type { components } from './schema'

export type Schemas = components['schemas']

/** A pet as screens show it. `tag` is null until the server has confirmed the pet. */
export type Pet = Omit<Schemas['PetResponse'], 'tag'> & { tag: Schemas['QrTagResponse'] | null }
