import { parseSharedContact } from '../shared-contact'

test.each([
  ['+44 (0)7700 900-123', 'tel:+447700900123'],
  ['sam?bcc=x@example.com', 'mailto:sam%3Fbcc%3Dx@example.com'],
])('parseSharedContact links "%s" to %s', (contactShared, expectedUrl) => {
  expect(parseSharedContact(contactShared).url).toBe(expectedUrl)
})
