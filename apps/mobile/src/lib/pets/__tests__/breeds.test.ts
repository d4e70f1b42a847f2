import { suggestBreeds } from '../breeds'

test.each([
  ['dog', 'lab', 'Labrador Retriever'],
  ['dog', ' SPANIEL  cock', 'Cocker Spaniel'],
  ['dog', 'bichon frise', 'Bichon Frisé'],
  ['dog', 'shih-tzu', 'Shih Tzu'],
  ['cat', 'short', 'Domestic Shorthair'],
  ['rabbit', "creme d'arg", 'Crème D’Argent'],
] as const)('the first %s breed for "%s" is %s', (species, text, expectedBreed) => {
  expect(suggestBreeds(species, text)[0]).toBe(expectedBreed)
})

test.each([
  ['dog', ' '],
  ['dog', 'Labrador Retriever'],
  ['cat', 'labrador'],
  ['other', 'lab'],
] as const)('species %s has no suggestion for "%s"', (species, text) => {
  expect(suggestBreeds(species, text)).toEqual([])
})
