import { File, Paths } from 'expo-file-system'

import type { InstallationService } from '@/services/installation'

/** An uninstall deletes the document directory. */
function getMarkerFile(): File {
  return new File(Paths.document, 'installation-marker')
}

export const installation: InstallationService = {
  isNew: () => !getMarkerFile().exists,
  markInitialized: () => getMarkerFile().create({ overwrite: true }),
}
