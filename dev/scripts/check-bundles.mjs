// Fails if an exported phone bundle is too large or holds development code.
// Usage: node dev/scripts/check-bundles.mjs EXPORT_DIRECTORY
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

const PLATFORMS = ['ios', 'android']
const MAX_BUNDLE_BYTES = 8_000_000
const FORBIDDEN_MODULE_PATTERNS = [
  /^\/dev\//,
  /^\/apps\/.*(\/__tests__\/|fake)/i,
  /\/node_modules\/(react-native-web|react-dom)\//,
]
const ENTRY_MODULE = '/apps/mobile/index.ts'
const DEMO_USERS_PATH = 'apps/server/dev/demo_data/users.py'

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'))
}

function readDemoCredentials() {
  const source = readFileSync(DEMO_USERS_PATH, 'utf8')
  const emails = source.match(/[\w.]+@example\.com/g)
  const password = source.match(/^DEMO_PASSWORD = "(.+)"/m)?.[1]
  if (!emails || !password) throw new Error(`No demo emails or DEMO_PASSWORD in ${DEMO_USERS_PATH}`)
  return [...emails, password]
}

function listViolations(bundle, modulePaths) {
  const violations = [
    ...modulePaths
      .filter(path => FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(path)))
      .map(path => `contains the module ${path}`),
    ...readDemoCredentials()
      .filter(credential => bundle.includes(credential))
      .map(credential => `contains the demo credential ${credential}`),
  ]
  if (bundle.length >= MAX_BUNDLE_BYTES) {
    violations.push(`is not under MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`)
  }
  // FORBIDDEN_MODULE_PATTERNS would match nothing if the source map's path format changed.
  if (!modulePaths.includes(ENTRY_MODULE)) violations.push(`lacks the module ${ENTRY_MODULE}`)
  return violations
}

const exportDirectory = process.argv[2]
const { fileMetadata } = readJson(join(exportDirectory, 'metadata.json'))
for (const platform of PLATFORMS) {
  const bundlePath = join(exportDirectory, fileMetadata[platform].bundle)
  const bundle = readFileSync(bundlePath)
  const { sources } = readJson(`${bundlePath}.map`)
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} modules`)
  for (const violation of listViolations(bundle, sources)) {
    console.error(`The ${platform} bundle ${violation}`)
    process.exitCode = 1
  }
}
