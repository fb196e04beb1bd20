const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

// Each layer may import only the layers after it.
const LAYERS = [
  ['app'],
  ['features'],
  ['components'],
  ['queries', 'store'],
  ['api', 'storage'],
  ['device'],
  ['domain', 'theme'],
].map((layer) => layer.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  // The generated API types describe the data of every layer.
  except: ['./types.ts'],
}));

const featureZones = readdirSync('./src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A route composes features; features do not import each other.',
}));

const entryZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './tests', './e2e'] },
  {
    target: [...LAYERS.flat().filter((directory) => directory !== './src/device'), './dev'],
    from: './src/device/native',
    message: 'Only index.ts imports native adapters; use useDependencies().',
  },
];

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'android/', 'ios/', 'server/', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryZones] },
      ],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a color from the theme.',
        },
        {
          selector: 'Property[key.name=/^(fontSize|fontWeight|border\\w*Radius)$/] > Literal',
          message: 'Use a text variant or a radius from the theme.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
]);
