module.exports = require('@hecang/mobile/babel.config');
