import { parseSharedContact } from '../shared-contact'

test.each([
  ['+44 (0)7700 900-123', 'tel:+447700900123'],
  ['(0)7700 900123', 'tel:07700900123'],
  ['(202) 555-0143 ext. 12', 'tel:2025550143,12'],
  ['sam?bcc=x@example.com', 'mailto:sam%3Fbcc%3Dx@example.com'],
])('parseSharedContact links "%s" to %s', (contactShared, expectedUrl) => {
  expect(parseSharedContact(contactShared).url).toBe(expectedUrl)
})
