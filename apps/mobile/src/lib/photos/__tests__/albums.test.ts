import { resolveAlbum, suggestAlbums } from '../albums'

const ALBUMS = ['Days out', 'Café']

test.each([
  ['days  OUT', 'Days out'],
  ['cafe\u0301', 'Café'],
  ['Snow', 'Snow'],
  ['', null],
])('the input %j resolves to the album %j', (input, expected) => {
  expect(resolveAlbum(ALBUMS, input)).toBe(expected)
})

test('suggestions match any part of a name', () => {
  expect(suggestAlbums(ALBUMS, 'OUT')).toEqual(['Days out'])
})
