import office from '../../apps/backoffice/vite.config.ts';

export default {
  ...office,
  root: import.meta.dirname,
  server: {
    host: '127.0.0.1',
    // Staff's cookie is same-origin, so everything outside /office goes on to the server.
    proxy: { '^/(?!office|$)': process.env.API_URL ?? 'http://127.0.0.1:3000' },
  },
};
