import { TestEnvironment } from 'jest-environment-node';

/**
 * A Jest environment with a global `setTimeZone(name)`. A test file cannot set `TZ` itself, because
 * Jest gives it a copy of `process.env`.
 */
class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
}

export default TimeZoneEnvironment;
