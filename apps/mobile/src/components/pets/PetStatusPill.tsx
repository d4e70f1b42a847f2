import House from 'lucide-react-native/icons/house'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { Pill } from '@/components/ui'
import { petText } from '@/i18n/pets'
import type { Pet } from '@/lib/api/types'

export function PetStatusPill({ status }: { status: Pet['status'] }): ReactNode {
  if (status === 'lost')
    return <Pill tone="alert" icon={TriangleAlert} label={petText.status.lost} />
  return <Pill tone="success" icon={House} label={petText.status.home} />
}
