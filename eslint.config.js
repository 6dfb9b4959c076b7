import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', 'tests/**'];
const USER_INTERFACE_DIRECTORIES = ['navigation', 'screens', 'components', 'hooks', 'context'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importBoundaries = [
    { target: ['./index.js', './src', './functions'], from: ['./dev', './tests', './scripts'] },
    { target: './functions', from: './src' },
    { target: './src', from: './functions/src' },
    { target: ['./src/App.jsx', './src/!(adapters)/**/*'], from: './src/adapters' },
    { target: toSourcePaths(['components', 'hooks', 'context']), from: './src/screens' },
    { target: './src/services', from: toSourcePaths(USER_INTERFACE_DIRECTORIES) },
    { target: './src/domain', from: toSourcePaths([...USER_INTERFACE_DIRECTORIES, 'services']) },
    { target: './src/utils', from: toSourcePaths([...USER_INTERFACE_DIRECTORIES, 'services', 'domain']) },
];

export default defineConfig([
    globalIgnores(['**/.expo/', 'android/', 'ios/', 'dist/', 'coverage/']),
    expoConfig,
    {
        languageOptions: { ecmaVersion: 'latest' },
        rules: {
            'import/extensions': ['error', 'always', { ignorePackages: true }],
            'prefer-const': 'error',
        },
    },
    {
        files: ['index.js', 'src/**', 'functions/**'],
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importBoundaries }],
            'no-restricted-globals': ['error', '__DEV__'],
        },
    },
    {
        files: ['src/{domain,services,utils}/**', 'functions/shared/**', 'dev/fakes/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^(@?react|@?expo)',
                            message: 'This directory runs under plain Node. Receive the dependency as an adapter.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ['*.{js,cjs}', '{dev,functions,plugins,scripts}/**', ...TEST_FILES],
        languageOptions: { globals: globals.node },
    },
    { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
