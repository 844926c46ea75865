const { basename } = require('node:path');

/** Makes a required sound file stand for its name, so that tests can tell which one played. */
module.exports = { process: (_, file) => ({ code: `module.exports = ${JSON.stringify(basename(file))};` }) };
