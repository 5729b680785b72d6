/** These need Expo's Babel preset: for Flow, or for the platform name that it inlines. */
const BABEL_PACKAGES = ['react-native/(?!.*/Renderer/implementations)', '@react-native', '@?expo'];

/** These need only their imports, JSX and types converted, which Sucrase does many times faster. */
const SUCRASE_PACKAGES = [
    'react-native-',
    'expo-router',
    'standard-navigation',
    '@shopify/flash-list',
    'supercluster',
    'kdbush',
    'geokdbush',
    'tinyqueue',
];
const SUCRASE = ['@sucrase/jest-plugin', { jsxRuntime: 'automatic', production: true }];
const SCRIPT_PATTERN = '\\.[jt]sx?$';

const sharedConfig = {
    roots: ['<rootDir>/src', '<rootDir>/test'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [
        `/node_modules/(?!${[...BABEL_PACKAGES, ...SUCRASE_PACKAGES].join('|')})`,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/jest/failOnConsole.ts'],
    // Reading a global is slow in Jest's sandbox; these become parameters of each module.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
};

function createPhoneProject(platform, testPatterns) {
    const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
    return {
        ...sharedConfig,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-worklets/jest/resolver.js',
        testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
        testPathIgnorePatterns: ['<rootDir>/src/lib/'],
        transform: {
            [`/node_modules/(${SUCRASE_PACKAGES.join('|')}).*${SCRIPT_PATTERN}`]: SUCRASE,
            [SCRIPT_PATTERN]: ['babel-jest', { caller }],
        },
        clearMocks: true,
        setupFiles: [
            'react-native-gesture-handler/jestSetup.js',
            '<rootDir>/test/jest/mockModules.ts',
        ],
        setupFilesAfterEnv: [
            ...sharedConfig.setupFilesAfterEnv,
            '<rootDir>/test/jest/setUpEnvironment.ts',
        ],
    };
}

export default {
    globalSetup: '<rootDir>/test/jest/globalSetup.ts',
    testTimeout: 60_000,
    maxWorkers: '100%',
    // A worker with a larger heap takes longer to exit than Jest waits for it.
    workerIdleMemoryLimit: '700MB',
    projects: [
        {
            ...sharedConfig,
            displayName: 'lib',
            testMatch: ['<rootDir>/src/lib/**/*.test.ts'],
            transform: { [SCRIPT_PATTERN]: SUCRASE },
        },
        createPhoneProject('ios', ['{src,test/acceptance,test/app}/**/*.test.{ts,tsx}']),
        // The other tests run the same code of the app on both platforms.
        createPhoneProject('android', [
            '{src/device,test/acceptance,test/android}/**/*.test.{ts,tsx}',
        ]),
    ],
};
