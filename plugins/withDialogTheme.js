const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

// These values must equal `colors.accent` and `colors.surface` in src/config/theme.ts.
const ACCENT_COLOR = '#FFD700';
const SURFACE_COLOR = '#241F52';

const THEME_ITEMS = Object.entries({
  colorAccent: ACCENT_COLOR,
  'android:colorBackgroundFloating': SURFACE_COLOR,
});

// The time picker ignores the app theme in spinner mode and uses this style,
// which replaces the library's grey one. colorControlNormal tints the dividers.
const TIME_PICKER_STYLES = `<resources>
  <style name="SpinnerTimePickerDialog" parent="SpinnerTimePickerDialogBase">
    <item name="colorAccent">${ACCENT_COLOR}</item>
    <item name="colorControlNormal">${ACCENT_COLOR}</item>
    <item name="android:windowBackground">${SURFACE_COLOR}</item>
  </style>
</resources>
`;

/** Applies the app's colours to Android's option picker and time picker dialogs. */
module.exports = function withDialogTheme(config) {
  // The library defines the style in both directories.
  for (const directory of ['values', 'values-night']) {
    config = withAndroidSourceFile(config, {
      relativePath: `main/res/${directory}/time_picker_styles.xml`,
      contents: TIME_PICKER_STYLES,
    });
  }
  return withAndroidStyles(config, (modConfig) => {
    for (const [name, value] of THEME_ITEMS) {
      AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name,
        value,
      });
    }
    return modConfig;
  });
};
