const path = require('node:path');
const app = require('@hecang/mobile/tailwind.config');

module.exports = { ...app, content: [...app.content, path.join(__dirname, '*.tsx')] };
