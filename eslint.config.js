import reactNative from '@react-native/eslint-config/flat';
import prettier from 'eslint-plugin-prettier';
import globals from 'globals';

const DEVICE_LIBRARIES = [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'react-native-blob-util',
    'react-native-haptic-feedback',
];

const DEVICE_APIS = [
    'AppState',
    'BackHandler',
    'DeviceEventEmitter',
    'Linking',
    'NativeEventEmitter',
    'NativeModules',
    'PermissionsAndroid',
    'TurboModuleRegistry',
];

const REACT = ['react', 'react-redux', '@react-navigation/*', '@shopify/*'];

const ABOVE_REDUCERS = ['**/App.js', '**/Styles.js', '**/components/**', '**/hooks/**', ...REACT];

const ABOVE_LIB = [...ABOVE_REDUCERS, '**/reducers/**', '@reduxjs/*'];

const ABOVE_BASE = [...ABOVE_LIB, '**/sessions/**', '**/packages/**'];

/** Imports point down only (docs/architecture.md), and only lib/platform touches the device. */
const layer = (files, forbidden, {device = false} = {}) => ({
    files,
    rules: {
        'no-restricted-imports': [
            'error',
            {
                patterns: [
                    {group: [...forbidden, '**/preview/**', '**/scripts/**', '**/userland/**', 'node:*'], message: 'Imports point down only.'},
                    ...(device ? [] : [{group: DEVICE_LIBRARIES, message: 'Use lib/platform.'}]),
                ],
                paths: device ? [] : [{name: 'react-native', importNames: DEVICE_APIS, message: 'Use lib/platform.'}],
            },
        ],
    },
});

export default [
    {ignores: ['build/', 'android/']},
    // The stock parser stays in place of the Flow and TypeScript ones, so their syntax is an error.
    ...reactNative.filter((config) => !config.languageOptions?.parser),
    {
        languageOptions: {parserOptions: {ecmaVersion: 'latest', ecmaFeatures: {jsx: true}}},
        linterOptions: {reportUnusedDisableDirectives: 'error'},
        plugins: {prettier},
        rules: {
            'prettier/prettier': 'error',
            'max-len': ['error', 160, 4],
            'no-bitwise': 'off',
            'no-control-regex': 'off',
            'no-undef': 'error',
            'no-unused-vars': ['error', {ignoreRestSiblings: true}],
        },
    },
    {files: ['*.cjs', '*.config.js', '{__tests__,__mocks__,bench,native,preview,scripts,userland}/**'], languageOptions: {globals: globals.node}},
    {files: ['**/*.web.js', 'preview/{page,watch}/**', '__tests__/e2e/**', 'bench/**'], languageOptions: {globals: globals.browser}},
    {files: ['App.js', 'src/**'], languageOptions: {globals: {performance: 'readonly', TextEncoder: 'readonly'}}, rules: {'no-console': 'error'}},
    layer(['src/components/**'], ['**/App.js']),
    layer(['src/hooks/**'], ['**/App.js', '**/components/**']),
    layer(['src/reducers/**'], [...ABOVE_REDUCERS, 'react-native', 'react-native-*']),
    layer(['src/lib/**'], [...ABOVE_LIB, 'react-native', 'react-native-*']),
    layer(['src/lib/platform/**'], [...ABOVE_BASE, '**/terminal/**'], {device: true}),
    layer(['src/lib/terminal/**'], [...ABOVE_BASE, '**/platform/**', 'react-native', 'react-native-*']),
];
