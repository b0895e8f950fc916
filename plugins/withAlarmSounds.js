const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

const SOUND_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SOUND_PATHS = readdirSync(SOUND_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.wav'))
  .map((fileName) => path.join(SOUND_DIRECTORY, fileName));

function withAndroidSounds(config) {
  for (const soundPath of SOUND_PATHS) {
    config = withAndroidSourceFile(config, {
      relativePath: `main/res/raw/${path.basename(soundPath)}`,
      contents: readFileSync(soundPath),
    });
  }
  return config;
}

/** Native code resolves the sounds by name, which the resource shrinker cannot trace. */
function withAndroidKeepRule(config) {
  const resources = SOUND_PATHS.map(
    (soundPath) => `@raw/${path.parse(soundPath).name}`,
  );
  return withAndroidSourceFile(config, {
    // Metro generates raw/keep.xml, so this file needs a different name.
    relativePath: 'main/res/raw/alarm_sounds_keep.xml',
    contents: `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="${resources.join(',')}" />\n`,
  });
}

function withIosSounds(config) {
  return withXcodeProject(config, (modConfig) => {
    const { modResults: project, modRequest } = modConfig;
    const groupName = 'Resources';
    IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
    for (const soundPath of SOUND_PATHS) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: path.relative(modRequest.platformProjectRoot, soundPath),
        groupName,
        project,
        isBuildFile: true,
      });
    }
    return modConfig;
  });
}

/** Bundles the alarm sounds as native resources, which play without JavaScript. */
module.exports = function withAlarmSounds(config) {
  return withIosSounds(withAndroidKeepRule(withAndroidSounds(config)));
};
