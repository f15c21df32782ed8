const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    resolver: {
        blockList: [new RegExp(`^${path.join(__dirname, 'build')}/`)],
        // react-native-size-matters reads its base size from a module named @env.
        resolveRequest: (context, name, platform) =>
            context.resolveRequest(context, name === '@env' ? path.join(__dirname, 'src/baseSize.js') : name, platform),
    },
});
