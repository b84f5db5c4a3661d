const developmentOnlyImports = {
    group: ['**/dev/**', '**/test/**', '**/bench/**'],
    message: 'Product code must not import development code. Inject it from an entry point.',
};

module.exports = {
    root: true,
    extends: ['eslint:recommended', '@react-native'],
    env: { es2022: true },
    ignorePatterns: ['android/', 'ios/', 'dist/', '.data/', 'test-results/', '!.*.js'],
    rules: {
        curly: 'error',
        'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
        'react/react-in-jsx-scope': 'off',
    },
    overrides: [
        {
            files: ['index.js', 'src/**', 'domain/**', 'server/**'],
            rules: { 'no-restricted-imports': ['error', { patterns: [developmentOnlyImports] }] },
        },
        {
            files: ['src/**'],
            rules: { 'react-native/no-color-literals': 'error' },
        },
        {
            files: ['server/**', 'dev/**', 'test/**', 'bench/**'],
            env: { node: true },
        },
        {
            files: ['dev/browser/**', 'test/acceptance/**', 'bench/**'],
            env: { browser: true },
        },
    ],
};
