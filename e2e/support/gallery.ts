import type { Page } from '@playwright/test'

import { DEMO_IMAGE_DIRECTORY } from './environment'
import { chooseLibraryPhotos, pressButton } from './fixtures'

const FILE_NAMES = ['dog_spaniel_1.jpg', 'cat_tabby.jpg', 'bird_lorikeet.jpg']

export async function addGalleryPhotos(page: Page, photoCount: 1 | 2 | 3) {
  await pressButton(page, 'Add photos')
  const paths = FILE_NAMES.slice(0, photoCount).map(name => `${DEMO_IMAGE_DIRECTORY}/${name}`)
  await chooseLibraryPhotos(page, paths)
}

export function getPhotoTiles(page: Page) {
  return page.getByRole('button', { name: /^Photo \d/ })
}
