const { generateSW } = require('workbox-build');

// Runs after a web export, in its project's folder. The worker stores files, and never a reply.
generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,woff2,ico}'],
  swDest: 'dist/sw.js',
  navigateFallback: 'index.html',
  // These have a hash in their names, so the browser's own copy of them will do.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  inlineWorkboxRuntime: true,
  skipWaiting: true,
  clientsClaim: true,
  sourcemap: false,
}).then(({ warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
});
