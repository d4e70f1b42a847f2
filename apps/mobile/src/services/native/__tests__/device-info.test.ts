import { getCalendars } from 'expo-localization'

import { deviceInfo } from '../device-info'

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }))

test('getTimeZone follows a change of the system setting', () => {
  jest
    .mocked(getCalendars)
    .mockReturnValueOnce([{ timeZone: 'Europe/London' }] as never)
    .mockReturnValueOnce([{ timeZone: 'Asia/Tokyo' }] as never)

  const timeZones = [deviceInfo.getTimeZone(), deviceInfo.getTimeZone()]

  expect(timeZones).toEqual(['Europe/London', 'Asia/Tokyo'])
})
