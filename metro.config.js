const createMetroConfig = require('./scripts/createMetroConfig');

// Expo's option for apps without native tabs: it omits their 977 KB Material Symbols font.
// Gradle and Xcode load this file too, so their builds match `expo export`.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

module.exports = createMetroConfig(__dirname);
