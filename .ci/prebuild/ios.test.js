const assert = require('node:assert/strict');
const { describe, it } = require('node:test');

const { readJson, readText } = require('../readOutput');

const infoPlist = readText('ios/Dawnmaze/Info.plist');

describe('iOS app', () => {
  it('requires iOS 26.1 for AlarmKit', () => {
    const podfileProperties = readJson('ios/Podfile.properties.json');

    assert.equal(podfileProperties['ios.deploymentTarget'], '26.1');
  });

  it('explains the alarm permission', () => {
    assert.match(
      infoPlist,
      /NSAlarmKitUsageDescription<\/key>\s*<string>.*wake you/,
    );
  });

  it('explains the camera permission', () => {
    assert.match(
      infoPlist,
      /NSCameraUsageDescription<\/key>\s*<string>.*push-ups/,
    );
  });

  it('cannot request the microphone', () => {
    assert.doesNotMatch(infoPlist, /NSMicrophoneUsageDescription/);
  });

  it('plays audio in the background', () => {
    assert.match(
      infoPlist,
      /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</,
    );
  });

  it('excludes AsyncStorage from iCloud backup', () => {
    assert.match(
      infoPlist,
      /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
  });

  it('adopts the scene lifecycle, which the iOS 27 SDK requires', () => {
    assert.match(infoPlist, /UIApplicationSceneManifest/);
  });

  it('is always dark', () => {
    assert.match(infoPlist, /UIUserInterfaceStyle<\/key>\s*<string>Dark</);
  });
});
