import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const JEST_FILES = [
    'src/**/*.test.{ts,tsx}',
    'test/{acceptance,android,app,fakes,jest,support}/**',
];
const PLAYWRIGHT_FILES = ['test/{e2e,playwright,screenshots}/**'];

/** Expo's rules declare the browser's globals, which would hide a missing import of `screen`. */
const DISABLED_BROWSER_GLOBALS = Object.fromEntries(
    Object.keys(globals.browser).map((name) => [name, 'off']),
);

/** The directories of src/, from the top layer down. A layer imports only from those below it. */
const APP_LAYERS = [
    ['app'],
    ['components'],
    ['hooks'],
    ['services'],
    ['api'],
    ['stores'],
    ['lib', 'device', 'constants'],
];
const UPPER_DIRECTORIES = APP_LAYERS.slice(0, -1).flat();

function resolveAppDirectories(directories) {
    return directories.map((directory) => `src/${directory}`);
}

const IMPORT_ZONES = [
    ...APP_LAYERS.slice(1).map((directories, index) => ({
        target: resolveAppDirectories(directories),
        from: resolveAppDirectories(APP_LAYERS.slice(0, index + 1).flat()),
        message: `Imports run one way: ${APP_LAYERS.join(' > ')}.`,
    })),
    { target: resolveAppDirectories(APP_LAYERS.at(-1)), from: 'src/contexts' },
    {
        target: ['src/*.{ts,tsx}', 'src/!(device)/**', 'src/device/*.ts'],
        from: 'src/device/native',
        message: 'Only index.ts imports the native adapters; use DeviceServices.',
    },
    { target: ['index.ts', 'src'], from: ['server', 'dev', 'test'] },
    { target: 'dev', from: 'test' },
    { target: 'server', from: ['src', 'dev', 'test'] },
    { target: 'contract', from: ['src', 'server', 'dev', 'test'] },
];

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on the phone, does not implement it.';
const PROPERTIES_MISSING_IN_HERMES = [
    { property: 'toSorted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'globalThis', property: 'crypto' },
    { object: 'Intl', property: 'DisplayNames' },
    { object: 'Intl', property: 'DurationFormat' },
    { object: 'Intl', property: 'ListFormat' },
    { object: 'Intl', property: 'Locale' },
    { object: 'Intl', property: 'PluralRules' },
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'Segmenter' },
];

export default defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'ios', 'android', '.data', 'test-results']),
    expoConfig,
    {
        settings: {
            'import/resolver': { typescript: { project: 'tsconfig.json' } },
            'import/ignore': ['node_modules'],
        },
        // These rules parse every imported package, to find errors that tsc also reports.
        rules: {
            'import/export': 'off',
            'import/named': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
        },
    },
    {
        files: TEST_FILES,
        ignores: PLAYWRIGHT_FILES,
        languageOptions: { globals: DISABLED_BROWSER_GLOBALS },
    },
    {
        // tsc does not check tests.
        files: TEST_FILES,
        languageOptions: { globals: { ...globals.node, NodeJS: 'readonly' } },
        rules: { 'no-undef': 'error' },
    },
    { files: JEST_FILES, languageOptions: { globals: globals.jest } },
    {
        files: ['index.ts', 'src/**', 'contract/**'],
        ignores: TEST_FILES,
        rules: {
            'no-console': 'error',
            'no-restricted-globals': [
                'error',
                { name: 'crypto', message: `${HERMES_MESSAGE} Use expo-crypto.` },
                { name: 'Buffer', message: HERMES_MESSAGE },
                { name: 'fetch', message: 'Use DeviceServices.fetch.' },
            ],
            'no-restricted-properties': [
                'error',
                ...PROPERTIES_MISSING_IN_HERMES.map((restriction) => ({
                    ...restriction,
                    message: HERMES_MESSAGE,
                })),
            ],
            // Metro bundles all that a barrel file exports.
            'no-restricted-imports': [
                'error',
                { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
                { name: 'date-fns', message: 'Import one function, such as date-fns/format.' },
                { name: 'date-fns/locale', message: 'Import one locale.' },
            ],
        },
    },
    {
        files: ['src/contexts/**'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: `^(@|\\.\\.)/(${UPPER_DIRECTORIES.join('|')})/`,
                            allowTypeImports: true,
                            message: 'A context imports only types from the layers above it.',
                        },
                    ],
                },
            ],
        },
    },
]);
