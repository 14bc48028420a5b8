/** Expo's Metro config, plus the debug ids by which Sentry matches a bundle to its source map. */
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

module.exports = getSentryExpoConfig(__dirname);
