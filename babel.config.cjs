module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // zod uses `export * as`, which has to be gone before the worklets plugin runs.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
