module.exports = require('@hecang/mobile/metro.base')(__dirname);
