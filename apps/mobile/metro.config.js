module.exports = {
  ...require('./metro.base')(__dirname),
  // The address is written into the bundle, and Metro's cache does not know that.
  cacheVersion: process.env.EXPO_PUBLIC_API_URL ?? '',
};
