import type { Schemas } from '@/lib/api/types'

import { buildMessage, insertFinderThread } from './messaging'
import type { Tables } from './tables'
import { getRow, type Routes } from './types'

type PublicProfile = Schemas['PublicProfileResponse']

export function buildPublicLostReport(
  fields: Partial<Schemas['PublicLostReportResponse']> = {}
): Schemas['PublicLostReportResponse'] {
  return {
    lastSeenAt: new Date().toISOString(),
    area: { label: 'Headingley', publicLat: 53.82, publicLng: -1.58, locationSource: 'device' },
    description: null,
    ...fields,
  }
}

export function insertPublicProfile(
  tables: Tables,
  fields: Partial<PublicProfile> = {}
): PublicProfile {
  const profile: PublicProfile = {
    code: '7K3MQ9XW01',
    source: 'tag',
    name: 'Mango',
    species: 'cat',
    speciesOther: null,
    photoPath: null,
    breed: null,
    temperamentTags: [],
    temperamentNote: null,
    colour: null,
    ageMonths: null,
    sex: null,
    medicalAlert: null,
    lostReport: null,
    ...fields,
  }
  tables.publicProfiles.set(profile.code, profile)
  return profile
}

function buildViewer(tables: Tables, profile: PublicProfile): Schemas['ProfileViewerResponse'] {
  const ownPet = [...tables.pets.values()].find(pet => pet.tag.code === profile.code)
  const thread = [...tables.finderThreads.values()].find(({ petName }) => petName === profile.name)
  return { ownPetId: ownPet?.id ?? null, threadToken: thread?.threadToken ?? null }
}

export function createPublicProfileRoutes(tables: Tables): Routes {
  const { publicProfiles } = tables
  return {
    '/public/{code}': { get: ({ path }) => getRow(publicProfiles, path.code) },
    '/public/{code}/viewer': {
      get: ({ path }) => buildViewer(tables, getRow(publicProfiles, path.code)),
    },
    '/public/{code}/messages': {
      post: ({ path, body }) => {
        const { name: petName, species } = getRow(publicProfiles, path.code)
        const message = buildMessage(body)
        const thread = insertFinderThread(tables, { petName, species, messages: [message] })
        return { threadToken: thread.threadToken, message }
      },
    },
    '/public/{code}/scans': { post: () => undefined },
    '/public/{code}/abuse-reports': {
      post: ({ body }) => ({ id: body.id, createdAt: new Date().toISOString() }),
    },
  }
}
