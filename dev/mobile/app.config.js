const { expo } = require('@hecang/mobile/app.json');

const icon = '../../apps/mobile/assets/icon.png';

module.exports = {
  name: expo.name,
  slug: `${expo.slug}-dev`,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  icon,
  web: { ...expo.web, favicon: icon },
  // An export is served beside the API, as in production. Metro has a port of its own.
  experiments: { baseUrl: process.env.WEB_FOLDER },
};
