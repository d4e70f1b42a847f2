import { buildPngFileName } from '../file-name'

test.each([
  ['Tag for Biscuit', 'Tag-for-Biscuit.png'],
  ['Tag for Zoë ポチ', 'Tag-for-Zoë-ポチ.png'],
  ['../AC/DC? 100% lost', 'AC-DC-100-lost.png'],
  ['🐶 lost poster', 'lost-poster.png'],
])('the title %s becomes %s', (title, expectedName) => {
  expect(buildPngFileName(title)).toBe(expectedName)
})
