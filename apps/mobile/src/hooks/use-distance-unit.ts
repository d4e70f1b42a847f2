import type { DistanceUnit } from '@/lib/distance'

import { useAccount } from './api/use-account'

export function useDistanceUnit(): DistanceUnit {
  return useAccount().data?.distanceUnit ?? 'km'
}
