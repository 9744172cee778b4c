const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/**
 * Adds the global `setTimeZone(name)` and resets the zone to UTC before each test.
 * A test's own `process.env` is a copy, so assigning TZ there has no effect on Date.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
    setTimeZone("UTC");
  }

  handleTestEvent(event) {
    if (event.name === "test_start") setTimeZone("UTC");
  }
};

function setTimeZone(name) {
  process.env.TZ = name;
}
