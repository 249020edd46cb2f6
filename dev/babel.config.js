module.exports = require('@exerta/mobile/babel.config');
