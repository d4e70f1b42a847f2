import type { Control } from 'react-hook-form'

import type { PetFormValues } from '@/lib/pets/form-values'

export interface PetFieldProps {
  control: Control<PetFormValues>
}
