module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // zod uses `export * as`, which the preset does not transform.
    plugins: ['@babel/plugin-transform-export-namespace-from'],
    env: {
        // Metro does no tree shaking. This plugin imports only the Paper components in use.
        production: { plugins: ['react-native-paper/babel'] },
    },
};
