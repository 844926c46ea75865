const { TestEnvironment } = require('jest-environment-node');

/** A test's `process.env` is a copy, so the real time zone has to be set from out here. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.zone = process.env.TZ;
    this.global.setProcessZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (this.zone) process.env.TZ = this.zone;
    else delete process.env.TZ;
    await super.teardown();
  }
};
