// The check scripts run their tests with the build output as the working directory.
const { readFileSync } = require('node:fs');

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

module.exports = { readJson, readText };
