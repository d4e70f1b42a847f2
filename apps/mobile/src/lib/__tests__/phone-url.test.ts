import { buildPhoneUrl } from '../phone-url'

test.each([
  ['01632 960123', 'tel:01632960123'],
  ['+44 (0)1632 960123', 'tel:+441632960123'],
  ['(202) 555\u20110123', 'tel:2025550123'],
  ['\u202a+44\u00a01632\u00a0960123\u202c', 'tel:+441632960123'],
  ['０１６３２ ９６０１２３', 'tel:01632960123'],
  ['Tel: 202.555.0123 ext. 12', 'tel:2025550123,12'],
])('dials %j as %s', (text, expectedUrl) => {
  expect(buildPhoneUrl(text)).toBe(expectedUrl)
})

test.each(['', 'ask reception', '01632 960123 / 01632 960124'])('rejects %j', text => {
  expect(buildPhoneUrl(text)).toBeNull()
})
