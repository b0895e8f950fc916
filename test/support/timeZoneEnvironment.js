const PresetEnvironment = require(
  require('jest-expo/jest-preset').testEnvironment,
);

/**
 * Adds the global `setTimeZone(timeZone)`, which lasts until the end of the
 * test. A test cannot set `TZ` itself, because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name !== 'test_done') return;
    if (this.initialTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.initialTimeZone;
  }
};
