const { getSentryExpoConfig } = require('@sentry/react-native/metro');

module.exports = getSentryExpoConfig(__dirname, {
  // Leaves Session Replay for browsers out of the bundle.
  includeWebReplay: false,
  // The default adds a Metro endpoint that serves source files.
  enableSourceContextInDevelopment: false,
});
