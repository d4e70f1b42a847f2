import { resolve } from 'node:path'

const SERVER_DIRECTORY = resolve(__dirname, '../../apps/server')

export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8100)
export const SERVER_URL = `http://localhost:${SERVER_PORT}`
export const PREVIEW_URL = `http://localhost:${SERVER_PORT + 1}`
export const MEDIA_DIRECTORY = `${SERVER_DIRECTORY}/var/temporary-${SERVER_PORT}/media`
export const DEMO_IMAGE_DIRECTORY = `${SERVER_DIRECTORY}/dev/demo_data/images`
