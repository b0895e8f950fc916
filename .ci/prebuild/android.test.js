const assert = require('node:assert/strict');
const { describe, it } = require('node:test');
const { XML } = require('expo/config-plugins');

const { readJson, readText } = require('../readOutput');

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const manifest = readText('android/app/src/main/AndroidManifest.xml');
const gradleProperties = readText('android/gradle.properties');

describe('Android build', () => {
  it('requires API level 27', () => {
    assert.match(gradleProperties, /^android\.minSdkVersion=27$/m);
  });

  it('loads native libraries without storage that is locked after a reboot', () => {
    assert.match(gradleProperties, /^expo\.useLegacyPackaging=false$/m);
  });

  it('raises the AsyncStorage size limit', () => {
    assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=64$/m);
  });

  it('compiles expo-camera without ML Kit, which uploads metrics', () => {
    const { buildFromSource } = readJson('expo-android.json').configuration;

    assert.ok(buildFromSource.includes('expo-camera'));
    assert.match(
      gradleProperties,
      /^expo\.camera\.barcode-scanner-enabled=false$/m,
    );
  });
});

describe('Android backup', () => {
  it('is disabled', () => {
    assert.match(manifest, /android:allowBackup="false"/);
  });

  it('uses the data extraction rules', () => {
    assert.match(
      manifest,
      /android:dataExtractionRules="@xml\/data_extraction_rules"/,
    );
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    it(`excludes the AsyncStorage database from ${section}`, async () => {
      const { 'data-extraction-rules': rules } = await XML.parseXMLAsync(
        readText(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`),
      );
      const domains = rules[section][0].exclude.map(({ $ }) => $.domain);

      assert.ok(domains.includes('database'));
    });
  }
});

describe('Android theme', () => {
  it('is always dark', () => {
    assert.match(
      readText(`${RESOURCE_DIRECTORY}/values/strings.xml`),
      /"expo_system_ui_user_interface_style".*>dark</,
    );
  });

  it('has the same dark background during and after the splash screen', () => {
    const colors = readText(`${RESOURCE_DIRECTORY}/values/colors.xml`);

    assert.match(colors, /"splashscreen_background">#161A4A</);
    assert.match(colors, /"activityBackground">#161A4A</);
  });

  it('overrides a style that the time picker library defines', () => {
    const { dependencies } = readJson('react-native-android.json');
    const { root } = dependencies['@react-native-community/datetimepicker'];
    const [styleTag] = readText(
      `${RESOURCE_DIRECTORY}/values-night/time_picker_styles.xml`,
    ).match(/<style .*>/);

    assert.ok(
      readText(`${root}/android/src/main/res/values-night/styles.xml`).includes(
        styleTag,
      ),
    );
  });
});
