// Only the web export has a folder. Expo would put an iPhone's assets in it too, and there `app` is
// already the name of the executable.
module.exports = ({ config }) => ({ ...config, experiments: { baseUrl: process.env.WEB_FOLDER } });
