import { createAccountRoutes } from './account'
import { createLostReportRoutes } from './lost-reports'
import { createMessagingRoutes } from './messaging'
import { createNearbyReportRoutes } from './nearby-reports'
import { createPetRoutes } from './pets'
import { createPhotoRoutes } from './photos'
import { createPlaceRoutes } from './places'
import { createPublicProfileRoutes } from './public-profiles'
import type { Tables } from './tables'
import type { Routes } from './types'
import { createVetRoutes } from './vet'

export function createRoutes(tables: Tables): Routes {
  return {
    ...createAccountRoutes(tables),
    ...createLostReportRoutes(tables),
    ...createMessagingRoutes(tables),
    ...createNearbyReportRoutes(tables),
    ...createPetRoutes(tables),
    ...createPhotoRoutes(tables),
    ...createPlaceRoutes(tables),
    ...createVetRoutes(tables),
    ...createPublicProfileRoutes(tables),
  }
}
