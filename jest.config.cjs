const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Keeps firebase-admin from looking for a cloud metadata server, whichever test imports it.
process.env.METADATA_SERVER_DETECTION = 'none';

// Packages that publish untranspiled source.
const TRANSFORMED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    'victory-(?!vendor)',
];

const RESOLVER_PATH = '<rootDir>/tests/support/resolveModule.cjs';

function createNodeProject(displayName, testMatch) {
    return {
        displayName,
        testMatch,
        testEnvironment: 'node',
        testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
    };
}

function createNativeProject(displayName, { watchPlugins, ...preset }, testMatch) {
    return {
        ...preset,
        displayName,
        testMatch,
        // With the `node` condition, Firebase Auth and Functions reach the emulators from Jest.
        testEnvironment: 'node',
        testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
        resolver: RESOLVER_PATH,
        transformIgnorePatterns: [
            `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
            ...preset.transformIgnorePatterns.slice(1),
        ],
        setupFiles: [
            '<rootDir>/tests/support/setUpNetworking.js',
            ...preset.setupFiles,
            'react-native-gesture-handler/jestSetup',
        ],
        setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeTests.js'],
    };
}

const acceptanceTests = ['<rootDir>/tests/acceptance/**/*.test.jsx'];

module.exports = {
    testTimeout: 120_000,
    // A closed Firestore WebChannel leaves a 45 s watchdog timer behind.
    forceExit: true,
    projects: [
        createNodeProject('unit', ['<rootDir>/{src,functions,dev,scripts,plugins,tests/unit}/**/*.test.js']),
        createNativeProject('adapters', iosPreset, [
            '<rootDir>/src/adapters/**/*.test.js',
            '<rootDir>/{src,dev}/**/*.test.jsx',
        ]),
        // These tests never write while a listener is open, so they can keep the faster gRPC transport.
        createNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.js']),
        {
            ...createNodeProject('emulator', ['<rootDir>/tests/{functions,sync}/**/*.test.js']),
            resolver: RESOLVER_PATH,
            setupFiles: ['<rootDir>/tests/support/setUpNetworking.js', '<rootDir>/tests/support/adminEnvironment.js'],
        },
        createNativeProject('ios', iosPreset, acceptanceTests),
        createNativeProject('android', androidPreset, acceptanceTests),
        createNodeProject('native', ['<rootDir>/tests/native/**/*.test.js']),
        {
            ...createNodeProject('browser', ['<rootDir>/tests/browser/**/*.test.js']),
            // Playwright sends functions to the page as source text, so they must not call Babel's helpers.
            transform: {
                '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
            },
        },
    ],
};
