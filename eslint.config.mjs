import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  name => ({ name, allowTypeImports: true, message: 'Import one module, not the whole package.' })
)

function restrictImports(files, higherLayers) {
  const patterns = [
    { group: ['**/dev/**', '@dev/**'], message: 'Production code must not import from dev/.' },
    ...higherLayers.map(layer => ({
      group: [`@/${layer}/**`],
      message: `This layer must not import from ${layer}/.`,
    })),
  ]
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }],
    },
  }
}

export default defineConfig(
  { ignores: ['**/dist', '**/.venv', '**/.expo', '**/schema.d.ts', 'test-results'] },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['apps/server/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs['recommended-latest']],
    languageOptions: { parserOptions: { project: './tsconfig.eslint.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'dev/{fakes,preview}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'Browser behaviour belongs in a service under dev/preview.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value!=/^\\s*\\n\\s*$/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'A phone cannot render a string, even a space, outside a Text component.',
        },
      ],
    },
  },
  {
    files: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'The bundler must not swap modules: inject a service.' },
      ],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    files: ['e2e/**/*.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(['apps/mobile/*.ts'], []),
  restrictImports(['apps/mobile/src/**/*.{ts,tsx}'], ['services/native']),
  restrictImports(
    ['apps/mobile/src/{components,hooks}/**/*.{ts,tsx}'],
    ['services/native', 'screens']
  ),
  restrictImports(
    ['apps/mobile/src/{lib,services}/**/*.{ts,tsx}'],
    ['services/native', 'screens', 'components', 'hooks', 'providers']
  )
)
