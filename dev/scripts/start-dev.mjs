// Runs the server with its worker, Metro for phones and the browser preview, until one exits.
import { spawn } from 'node:child_process'

import concurrently from 'concurrently'

const serverPort = Number(process.env.PORT ?? 8000)
const env = {
  // Offline, Expo's CLI needs neither an account nor the internet. Expo Go on an iPhone needs both.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_DEV_API_PORT: serverPort,
}

const { result } = concurrently(
  [
    { cwd: 'apps/server', command: 'exec .venv/bin/python -m dev.serve < /dev/null' },
    {
      cwd: 'dev/preview',
      command: `exec expo start --port ${serverPort + 1} < /dev/null > /dev/null`,
      env,
    },
    { cwd: 'apps/mobile', command: 'exec expo start --go', env },
  ],
  // Raw output keeps the terminal attached, which Expo needs in order to print its QR code.
  { raw: true, killOthersOn: ['failure', 'success'], kill: pid => spawn('kill', [String(pid)]) }
)
result.catch(() => {
  process.exitCode = 1
})
