import { getRandomBytes } from 'expo-crypto'
import { v4 as createUuid } from 'uuid'

export function generateId(): string {
  // Hermes has no global `crypto` for uuid to read.
  return createUuid({ random: getRandomBytes(16) })
}
