const assert = require('node:assert/strict');
const { readdirSync, statSync } = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');

const { readJson } = require('./readOutput');

const MAX_ANDROID_EXPORT_BYTES = 13_600_000;

function listExportedFiles(platform) {
  return readdirSync(platform, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function isSourceMap(filePath) {
  return filePath.endsWith('.map');
}

/** Returns the bundled source files under the project's top-level `directory`. */
function listBundledSources(platform, directory) {
  return listExportedFiles(platform)
    .filter(isSourceMap)
    .flatMap((mapPath) => readJson(mapPath).sources)
    .filter((source) => source.startsWith(`/${directory}/`));
}

for (const platform of ['android', 'ios']) {
  describe(`${platform} bundle`, () => {
    it('contains src/', () => {
      assert.notDeepEqual(listBundledSources(platform, 'src'), []);
    });

    for (const directory of ['dev', 'test']) {
      it(`contains nothing from ${directory}/`, () => {
        assert.deepEqual(listBundledSources(platform, directory), []);
      });
    }
  });
}

describe('android export', () => {
  it('is within the size limit without source maps', (context) => {
    const totalBytes = listExportedFiles('android')
      .filter((filePath) => !isSourceMap(filePath))
      .reduce((sum, filePath) => sum + statSync(filePath).size, 0);
    context.diagnostic(`${totalBytes} of ${MAX_ANDROID_EXPORT_BYTES} bytes`);

    assert.ok(totalBytes <= MAX_ANDROID_EXPORT_BYTES);
  });
});
