const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp: appConfig } = getConfig(path.resolve(__dirname, '../..'));
const { name, slug, version, scheme, platforms, extra } = appConfig;

// The installed development build holds the native settings. This entry serves only what JavaScript reads.
module.exports = { name, slug, version, scheme, platforms, extra };
