const { testEnvironment } = require('jest-expo/ios/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Provides a global `setTimeZone`. A test sees only a copy of `process.env`, so assigning `TZ`
 * there has no effect; an environment runs outside the sandbox and reaches the real process.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
