/** Packages that are published as ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
    '@?react-native',
    '@?expo',
    'standard-navigation',
    '@shopify/flash-list',
    'supercluster',
    'kdbush',
    'geokdbush',
    'tinyqueue',
];

const sharedConfig = {
    roots: ['<rootDir>/src', '<rootDir>/test'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/jest/failOnConsole.ts'],
};

function createPhoneProject(platform) {
    return {
        ...sharedConfig,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-worklets/jest/resolver.js',
        testMatch: ['<rootDir>/{src,test/acceptance,test/app}/**/*.test.{ts,tsx}'],
        testPathIgnorePatterns: ['<rootDir>/src/lib/'],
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
    workerIdleMemoryLimit: '1500MB',
    projects: [
        // Pure functions do not depend on the platform.
        { ...sharedConfig, displayName: 'lib', testMatch: ['<rootDir>/src/lib/**/*.test.ts'] },
        createPhoneProject('ios'),
        createPhoneProject('android'),
    ],
};
