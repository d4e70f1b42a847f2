import type { lostChecklistText } from '@/i18n/lost-checklist'
import type { Pet } from '@/lib/api/types'

/** Devices store these ids, so renaming one clears its tick. */
export type ChecklistStep = keyof typeof lostChecklistText.steps

/** Each list starts with the search nearby, which brings home the most pets. */
export const CHECKLIST_STEPS: Record<Pet['species'], ChecklistStep[]> = {
  dog: ['retraceWalks', 'waitAtHome', 'callDogWarden', 'flagMicrochip', 'putUpPosters'],
  cat: ['searchHome', 'askNeighbours', 'searchAfterDark', 'flagMicrochip', 'putUpPosters'],
  bird: ['callFromOutside', 'putCageOutside', 'searchTrees', 'callVets', 'putUpPosters'],
  rabbit: ['searchHedges', 'openHutch', 'askNeighbours', 'callVets', 'putUpPosters'],
  reptile: ['searchWarmSpots', 'leaveFood', 'askNeighbours', 'callVets', 'putUpPosters'],
  other: ['searchHome', 'leaveFood', 'askNeighbours', 'callVets', 'putUpPosters'],
}
