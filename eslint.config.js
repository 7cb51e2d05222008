import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js'];
const CONTRACT = 'src/services/contract';
const WEATHER = 'src/services/weather';

/** `target` may import nothing from `from` but `except`. */
const zone = (target, from, except, message) => ({ target, from, except, message });

/** Each layer may import only those before it, so that no two folders come to depend on each other. */
const layered = (base, layers) =>
  layers.slice(0, -1).map((layer, index) =>
    zone(
      `${base}/${layer}`,
      layers.slice(index + 1).map((later) => `${base}/${later}`),
      undefined,
      `In ${base}, imports go one way: ${layers.join(' ← ')}.`,
    ),
  );

/** The server's files that put the folders together. */
const SERVER_TOP = '{app,health,jobs,main,services,worker}.js';

const IMPORT_RULES = [
  zone(
    'src/components',
    'src',
    ['./components', './services/weather', './services/contract'],
    'Components take only the weather rules and the contract from services.',
  ),
  zone('src/services', 'src', ['./services'], 'Services import no UI.'),
  zone(CONTRACT, '.', [`./${CONTRACT}`, './node_modules/zod'], 'The contract imports only zod.'),
  zone(WEATHER, '.', [`./${WEATHER}`, `./${CONTRACT}`], 'The weather rules import only the contract.'),
  zone(
    'server',
    'src',
    ['./services/weather', './services/contract'],
    'The server takes only the weather rules and the contract from the app.',
  ),
  ...layered('src/services', [
    'device/**',
    '*.js',
    'account/**',
    'forecast/**',
    'places/**',
    'plans/**',
    'alerts/**',
    'widgets/**',
    'app/**',
  ]),
  ...layered('server', [
    ...[
      'schema',
      'providers',
      'billing',
      'notices',
      'account',
      'places',
      'forecast',
      'radar',
      'warnings',
      'insights',
      'alerts',
      'plans',
      'briefings',
      'accuracy',
    ].map((name) => `${name}/**`),
    SERVER_TOP,
  ]),
  zone(
    ['server/!(notices|schema)/**', 'server/*.js'],
    'server/schema/notices.js',
    [],
    'Only notices writes an inbox entry or a push. A source states what is true, with notices/record.js.',
  ),
  zone(
    ['server/!(notices)/**', 'server/!(main|services).js'],
    'server/providers/fcm.js',
    [],
    'Only notices sends a push.',
  ),
  zone(['src', 'App.js', 'index.js'], 'server', [], 'The app never imports the server.'),
  zone(
    ['src', 'server', 'App.js', 'index.js'],
    ['sandbox', 'e2e', 'bench'],
    [],
    'The product never imports the sandbox.',
  ),
];

const forbid = (message, selectors) => selectors.map((selector) => ({ selector, message }));

const COLUMN = '/^(current|slots|hours|days|air)$/';
const COLUMNS = forbid("Only the outlook reads a snapshot's columns.", [
  `MemberExpression[object.name=/snapshot$/i][property.name=${COLUMN}]`,
  `MemberExpression[object.property.name="snapshot"][property.name=${COLUMN}]`,
  `VariableDeclarator[init.name=/snapshot$/i] > ObjectPattern > Property[key.name=${COLUMN}]`,
  `Property[key.name="snapshot"] > ObjectPattern > Property[key.name=${COLUMN}]`,
  // Nothing but a snapshot has these, whatever it is called.
  'MemberExpression[property.name="slots"]',
  'ObjectPattern > Property[key.name="slots"]',
  'MemberExpression[object.property.name=/^(hours|days)$/][property.name=/^(start|temp|precip|code|max|min|condition)$/]',
]);

const READING =
  '/^(temp|feels|high|low|dewPoint|gust|wind|rain|snow|water|precip|rate|chance|aqi|uv|cape|lifted|score)$/';
const FIGURE = ':matches(Literal[value!=0], UnaryExpression[operator="-"], Identifier[name=/^[A-Z_]+$/])';
const THRESHOLDS = forbid('A threshold belongs in src/services/weather/limits.js.', [
  `BinaryExpression[operator=/^[<>]=?$/]:has(Identifier[name=${READING}]) > ${FIGURE}`,
]);

const NOT_IN_HERMES = "The phone's engine, Hermes, lacks this.";
const ITERATOR_HELPERS = forbid(`${NOT_IN_HERMES} Spread the iterator into an array first.`, [
  'MemberExpression[object.type="CallExpression"][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
]);

const IMPURE = [
  ...forbid('The weather rules take `now` as an argument.', [
    'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
    'NewExpression[callee.name="Date"][arguments.length=0]',
    'CallExpression[callee.name="Date"]',
  ]),
  ...forbid('The weather rules import no package.', ['ImportDeclaration[source.value=/^(?!\\.|zod$)/]']),
];

const restrict = (files, rules) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-syntax': ['error', ...rules] },
});

export default defineConfig([
  { ignores: ['dist', '.data', '.expo'] },
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // Packages are left to the type checker: this plugin cannot read their export maps.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_RULES }],
      'import/no-mutable-exports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: NOT_IN_HERMES })),
      ],
    },
  },
  restrict(['server/**'], [...COLUMNS, ...THRESHOLDS]),
  restrict(['src/**'], [...COLUMNS, ...THRESHOLDS, ...ITERATOR_HELPERS]),
  restrict([`${WEATHER}/**`, `${CONTRACT}/**`], [...COLUMNS, ...THRESHOLDS, ...ITERATOR_HELPERS, ...IMPURE]),
  restrict(
    [`${WEATHER}/outlook/columns.js`, `${WEATHER}/blend/blend.js`],
    [...THRESHOLDS, ...ITERATOR_HELPERS, ...IMPURE],
  ),
  restrict(['src/services/app/migration.js'], [...THRESHOLDS, ...ITERATOR_HELPERS]),
  // The adapter writes the columns.
  restrict(['server/providers/**'], THRESHOLDS),
]);
