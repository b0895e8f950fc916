const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const { describe, it } = require('node:test');

const { readText } = require('../readOutput');

const RAW_RESOURCE_DIRECTORY = 'android/app/src/main/res/raw';

for (const soundId of ['sunrise', 'bells', 'siren']) {
  const fileName = `${soundId}.wav`;

  describe(fileName, () => {
    it('is an Android raw resource', () => {
      const resource = readFileSync(`${RAW_RESOURCE_DIRECTORY}/${fileName}`);

      assert.ok(resource.equals(readFileSync(`assets/sounds/${fileName}`)));
    });

    it('has an Android keep rule', () => {
      assert.match(
        readText(`${RAW_RESOURCE_DIRECTORY}/alarm_sounds_keep.xml`),
        new RegExp(`tools:keep="[^"]*@raw/${soundId}[,"]`),
      );
    });

    it('is copied into the iOS app bundle', () => {
      const project = readText('ios/Dawnmaze.xcodeproj/project.pbxproj');

      assert.ok(project.includes(`/* ${fileName} in Resources */,`));
    });
  });
}
