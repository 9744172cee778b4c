const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initSqlJs = require("sql.js");

/**
 * Provides the two things that must run outside Jest's sandbox:
 * - `setTimeZone`, because a test's `process.env` is a copy. The zone is reset to UTC before each test.
 * - sql.js, which inside the sandbox would decode every string with Expo's slow TextDecoder polyfill.
 */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.initSqlJs = initSqlJs;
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
