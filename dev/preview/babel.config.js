module.exports = require("@laafi/mobile/babel.config");
