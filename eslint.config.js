const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');
const hermesRules = require('./scripts/hermes-rules');

/** What each folder of src/ may import, beside itself. */
const MAY_IMPORT = {
  app: ['features', 'components', 'services', 'constants', 'locales', 'domain'],
  features: ['components', 'services', 'constants', 'domain'],
  components: ['services', 'constants', 'domain'],
  services: ['constants', 'locales', 'domain'],
  device: ['services', 'constants', 'domain'],
  engine: ['domain'],
  constants: ['domain'],
  locales: ['domain'],
  domain: [],
};

const ENGINE_LIBRARIES = ['pdf-lib', 'node-forge', '@embedpdf/*', '@jsquash/*', '@cantoo/*'];
const APP_LIBRARIES = ['react', 'react-*', 'expo', 'expo-*', '@shopify/*'];

function importDirections(layer) {
  // A feature reaches its own files by relative path, and other features by route.
  const allowed = layer === 'features' ? MAY_IMPORT[layer] : [layer, ...MAY_IMPORT[layer]];
  const patterns = Object.keys(MAY_IMPORT)
    .filter((other) => !allowed.includes(other))
    .map((other) => ({
      regex: `^@/${other}(/|$)`,
      allowTypeImports: other === 'engine' && layer !== 'domain',
      message: `${layer} may not import ${other}.`,
    }));
  patterns.push({ regex: '^(\\.\\./)+(dev|test|bench)/', message: 'Entries hand stand-ins in.' });
  patterns.push({ regex: '^\\.\\./\\.\\./(?!(\\.\\./)*(assets|modules)/)', message: 'Cross folders with @/.' });
  if (layer !== 'engine') patterns.push({ group: ENGINE_LIBRARIES, message: 'This library runs in the engine.' });
  if (layer === 'engine' || layer === 'domain') patterns.push({ group: APP_LIBRARIES, message: 'No platform here.' });
  return { files: [`src/${layer}/**`], rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.*/', '**/generated', 'test-results'] },
  expo,
  {
    // The compiler resolves imports; these rules would parse every library again.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'default', 'named', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  { files: ['index.ts', 'src/**'], ignores: ['src/engine/**'], rules: hermesRules },
  ...Object.keys(MAY_IMPORT).map(importDirections),
]);
