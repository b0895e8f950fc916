const assert = require('node:assert/strict');
const { describe, it } = require('node:test');

const { readJson, readText } = require('../readOutput');

function getLinkedPackage(platform, name) {
  const linkedPackage = readJson(`expo-${platform}.json`).modules.find(
    ({ packageName }) => packageName === name,
  );
  assert.ok(linkedPackage, `Package ${name} is not autolinked on ${platform}.`);
  return linkedPackage;
}

function getGradleProject(packageName) {
  return getLinkedPackage('android', packageName).projects[0];
}

describe('alarm-scheduler', () => {
  it('registers its Android module', () => {
    const project = getGradleProject('alarm-scheduler');

    assert.equal(
      project.modules[0].classifier,
      'app.dawnmaze.alarmscheduler.AlarmSchedulerModule',
    );
  });

  it('registers its Android lifecycle listeners', () => {
    const project = getGradleProject('alarm-scheduler');

    assert.deepEqual(project.packages, [
      'app.dawnmaze.alarmscheduler.AlarmSchedulerPackage',
    ]);
  });

  it('compiles its Swift directory in the app target, as App Intents require', () => {
    assert.match(
      readText('ios/Dawnmaze.xcodeproj/project.pbxproj'),
      /fileSystemSynchronizedGroups = \([^)]*modules\/alarm-scheduler\/ios/,
    );
  });

  it('registers its iOS module', () => {
    assert.match(
      readText('ExpoModulesProvider.swift'),
      /AlarmSchedulerModule\.self/,
    );
  });
});

describe('pixel-reader', () => {
  it('registers its Android module', () => {
    const project = getGradleProject('pixel-reader');

    assert.equal(
      project.modules[0].classifier,
      'app.dawnmaze.pixelreader.PixelReaderModule',
    );
  });

  it('registers its iOS module', () => {
    const { modules } = getLinkedPackage('apple', 'pixel-reader');

    assert.equal(modules[0].class, 'PixelReaderModule');
  });
});
